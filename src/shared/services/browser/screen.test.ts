import { keepScreenAwake } from './screen';

jest.useFakeTimers();

const requestWakeLock = jest.fn();
const sentinel = { release: jest.fn() };

function setVisibilityState(visibilityState) {
  document.visibilityState = visibilityState;
  document.dispatchEvent(new Event('visibilitychange'));
}

beforeEach(() => {
  jest.clearAllMocks();
  requestWakeLock.mockResolvedValue(sentinel);
  globalThis.document = new EventTarget();
  globalThis.navigator = { wakeLock: { request: requestWakeLock } };
});

it('requests the wake lock again when the page becomes visible', () => {
  keepScreenAwake();

  setVisibilityState('hidden');
  setVisibilityState('visible');

  expect(requestWakeLock).toHaveBeenCalledTimes(2);
});

it('releases a wake lock that is granted after the caller has released the screen', async () => {
  const releaseScreen = keepScreenAwake();

  releaseScreen();
  await jest.advanceTimersByTimeAsync(0);

  expect(sentinel.release).toHaveBeenCalledTimes(1);
});

it('requests no wake lock after the caller has released the screen', () => {
  const releaseScreen = keepScreenAwake();
  releaseScreen();

  setVisibilityState('visible');

  expect(requestWakeLock).toHaveBeenCalledTimes(1);
});
