import type { DeviceEvents } from '../appServices';

export const deviceEvents: DeviceEvents = {
  onForeground: (listener) => {
    function handleVisibilityChange(): void {
      if (document.visibilityState === 'visible') {
        listener();
      }
    }
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
  },
  onNetworkChange: (listener) => {
    window.addEventListener('online', listener);
    window.addEventListener('offline', listener);
    return () => {
      window.removeEventListener('online', listener);
      window.removeEventListener('offline', listener);
    };
  },
};
