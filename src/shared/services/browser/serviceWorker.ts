const SERVICE_WORKER_URL = '/service-worker.js';
export const UPDATE_INTERVAL_MS = 15 * 60_000;

async function checkForUpdate(): Promise<void> {
  try {
    const registration = await navigator.serviceWorker.register(SERVICE_WORKER_URL);
    await registration.update();
  } catch (error) {
    console.warn(`The update check for ${SERVICE_WORKER_URL} failed`, error);
  }
}

/**
 * Caches the app for an offline start, and reloads the page once a new release is fully cached.
 * It polls because a browser checks for updates on navigation, and a board never navigates.
 */
export async function registerServiceWorker(): Promise<void> {
  if (!('serviceWorker' in navigator)) {
    console.warn('Offline start and updates are disabled: navigator.serviceWorker requires HTTPS');
    return;
  }

  const registration = await navigator.serviceWorker.getRegistration();
  let isFirstInstall = !registration?.active;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (isFirstInstall) {
      isFirstInstall = false;
    } else {
      location.reload();
    }
  });

  setInterval(() => void checkForUpdate(), UPDATE_INTERVAL_MS);
  await checkForUpdate();
}
