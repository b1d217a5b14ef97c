import type { Unsubscribe } from '../backend';
import { deviceEvents } from './deviceEvents';

/** Resolves with null when the browser refuses, as it does for a hidden page. */
async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch (error) {
    console.warn('navigator.wakeLock.request failed', error);
    return null;
  }
}

export function keepScreenAwake(): Unsubscribe {
  let wakeLock = requestWakeLock();

  function releaseWakeLock(): void {
    void wakeLock.then((sentinel) => sentinel?.release());
  }

  // The browser releases the lock whenever the page is hidden.
  const unsubscribe = deviceEvents.onForeground(() => {
    releaseWakeLock();
    wakeLock = requestWakeLock();
  });

  return () => {
    unsubscribe();
    releaseWakeLock();
  };
}

export async function toggleFullScreen(): Promise<void> {
  if (document.fullscreenElement) {
    await document.exitFullscreen();
  } else {
    await document.documentElement.requestFullscreen();
  }
}
