import { useAlertStore } from './useAlertStore';
import { useConnectionStore } from './useConnectionStore';
import { useDraftStore } from './useDraftStore';
import { useIncomingAlertStore } from './useIncomingAlertStore';
import { usePreferenceStore } from './usePreferenceStore';
import { useSessionStore } from './useSessionStore';
import { useSiteStore } from './useSiteStore';

/** Reads every persisted store. A store with unreadable data keeps its initial state. */
export async function restoreStores(): Promise<void> {
  await Promise.all([
    useAlertStore.persist.rehydrate(),
    useConnectionStore.persist.rehydrate(),
    usePreferenceStore.persist.rehydrate(),
    useSessionStore.persist.rehydrate(),
    useSiteStore.persist.rehydrate(),
  ]);
}

/** Clears what the next user of the device must not see. */
export function resetShiftStores(): void {
  useAlertStore.setState(useAlertStore.getInitialState());
  useDraftStore.setState(useDraftStore.getInitialState());
  useIncomingAlertStore.setState(useIncomingAlertStore.getInitialState());
}

export function resetSiteStores(): void {
  usePreferenceStore.setState(usePreferenceStore.getInitialState());
  useSiteStore.setState(useSiteStore.getInitialState());
}
