import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { DeviceEvents } from '../appServices';

export const deviceEvents: DeviceEvents = {
  onForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
  onNetworkChange: (listener) => {
    const subscription = addNetworkStateListener(() => listener());
    return () => subscription.remove();
  },
};
