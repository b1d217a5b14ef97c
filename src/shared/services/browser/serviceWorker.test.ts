import { registerServiceWorker, UPDATE_INTERVAL_MS } from './serviceWorker';

jest.useFakeTimers();

const updateRegistration = jest.fn();

async function loadPage({ isInstalled }) {
  const serviceWorker = Object.assign(new EventTarget(), {
    getRegistration: async () => (isInstalled ? { active: {} } : undefined),
    register: async () => ({ update: updateRegistration }),
  });
  globalThis.navigator = { serviceWorker };
  globalThis.location = { reload: jest.fn() };
  await registerServiceWorker();
  updateRegistration.mockClear();
}

function activateRelease() {
  navigator.serviceWorker.dispatchEvent(new Event('controllerchange'));
}

afterEach(() => jest.clearAllTimers());

it('does not reload for the first install', async () => {
  await loadPage({ isInstalled: false });

  activateRelease();

  expect(location.reload).not.toHaveBeenCalled();
});

it('reloads for a new release', async () => {
  await loadPage({ isInstalled: true });

  activateRelease();

  expect(location.reload).toHaveBeenCalledTimes(1);
});

it('reloads for a new release on the page that made the first install', async () => {
  await loadPage({ isInstalled: false });
  activateRelease();

  activateRelease();

  expect(location.reload).toHaveBeenCalledTimes(1);
});

it('checks for an update again after a failed check', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await loadPage({ isInstalled: true });
  updateRegistration.mockRejectedValueOnce(new Error('offline'));

  await jest.advanceTimersByTimeAsync(2 * UPDATE_INTERVAL_MS);

  expect(updateRegistration).toHaveBeenCalledTimes(2);
});
