import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { App } from '../App';
import { startMonitors } from './monitors/startMonitors';
import type { AppServices } from './shared/services/appServices';
import { logFailure } from './shared/utils/logFailure';

/** Starts the app on `services`. Null shows that the build has no configuration. */
export function registerApp(services: AppServices | null): void {
  logFailure('preventAutoHideAsync', SplashScreen.preventAutoHideAsync());
  if (services) {
    // Started outside React, because Android can run the process without an activity.
    logFailure('startMonitors', startMonitors(services));
  }
  registerRootComponent(() => <App services={services} />);
}
