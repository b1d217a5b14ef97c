import { createContext, use } from 'react';

import type { AppServices } from '../services/appServices';
import type { HandheldServices } from '../services/handheldServices';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

export function useIsHandheld(): boolean {
  return Boolean(use(ServicesContext)?.handheld);
}

export function useHandheldServices(): HandheldServices {
  const { handheld } = useServices();
  if (!handheld) {
    throw new Error('useHandheldServices requires AppServices.handheld; received null');
  }
  return handheld;
}
