import { FirebaseError } from 'firebase/app';
import { enableNetwork } from 'firebase/firestore';
import { httpsCallableFromURL } from 'firebase/functions';

import { resolveAfter } from '../../../../tests/support/resolveAfter';
import { createFirebaseBackend } from './createFirebaseBackend';
import type { FirebaseClients } from './initializeFirebase';

jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({ enableNetwork: jest.fn() }));
jest.mock('firebase/functions', () => ({ httpsCallableFromURL: jest.fn() }));

const CLAIMS = { siteId: 'site-1', deviceId: 'device-1', deviceKind: 'handheld' };
const REFRESH_ERROR = new FirebaseError('auth/invalid-refresh-token', 'Injected failure');

function createTestBackend() {
  const getIdTokenResult = jest.fn().mockResolvedValue({ claims: { ...CLAIMS, sub: 'device-1' } });
  const callable = jest.fn().mockResolvedValue({ data: { ok: true } });
  (httpsCallableFromURL as jest.Mock).mockReturnValue(callable);
  const clients = {
    auth: { authStateReady: async () => {}, currentUser: { getIdTokenResult } },
    functions: {},
    serverUrl: 'https://functions.example',
  };
  const backend = createFirebaseBackend(clients as unknown as FirebaseClients);
  return { backend, callable, getIdTokenResult };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('callFunction', () => {
  it('sends the request to serverUrl and returns the reply', async () => {
    const { backend, callable } = createTestBackend();

    const response = await backend.callFunction('acceptAlert', { alertId: 'alert-1' });

    expect(httpsCallableFromURL).toHaveBeenCalledWith({}, 'https://functions.example/acceptAlert');
    expect(callable).toHaveBeenCalledWith({ alertId: 'alert-1' });
    expect(response).toEqual({ ok: true });
  });

  it.each([
    ['auth/network-request-failed', 'unreachable'],
    ['functions/internal', 'unreachable'],
    ['functions/deadline-exceeded', 'unreachable'],
    ['functions/unavailable', 'unreachable'],
    ['auth/user-token-expired', 'permissionDenied'],
    ['functions/permission-denied', 'permissionDenied'],
    ['functions/unauthenticated', 'permissionDenied'],
    ['functions/invalid-argument', 'rejected'],
  ])('converts %s to %s', async (firebaseCode, code) => {
    const { backend, callable } = createTestBackend();
    callable.mockRejectedValue(new FirebaseError(firebaseCode, 'Injected failure'));

    await expect(backend.callFunction('endDnd', {})).rejects.toMatchObject({ code });
  });

  it('times out after 10 s, including the token refresh', async () => {
    const { backend, callable, getIdTokenResult } = createTestBackend();
    getIdTokenResult.mockReturnValue(resolveAfter(6_000, {}));
    callable.mockReturnValue(new Promise(() => {}));
    const onError = jest.fn();
    backend.callFunction('endDnd', {}).catch(onError);
    await jest.advanceTimersByTimeAsync(9_999);
    expect(onError).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);

    expect(onError.mock.calls).toMatchObject([[{ code: 'unreachable' }]]);
  });

  it('sends nothing when the token refresh completes after the timeout', async () => {
    const { backend, callable, getIdTokenResult } = createTestBackend();
    getIdTokenResult.mockReturnValue(resolveAfter(12_000, {}));

    backend.callFunction('endDnd', {}).catch(() => {});
    await jest.advanceTimersByTimeAsync(20_000);

    expect(callable).not.toHaveBeenCalled();
  });

  it('rejects an action when the refresh token is invalid', async () => {
    const { backend, getIdTokenResult } = createTestBackend();
    getIdTokenResult.mockRejectedValue(REFRESH_ERROR);

    const call = backend.callFunction('endDnd', {});

    await expect(call).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('sends signInDevice although the refresh token is invalid', async () => {
    const { backend, getIdTokenResult } = createTestBackend();
    getIdTokenResult.mockRejectedValue(REFRESH_ERROR);

    const response = await backend.callFunction('signInDevice', { deviceCredential: 'credential' });

    expect(response).toEqual({ ok: true });
  });
});

describe('getClaims', () => {
  it('returns the custom claims of the token', async () => {
    const { backend } = createTestBackend();

    expect(await backend.auth.getClaims()).toEqual(CLAIMS);
  });

  it('rejects, and does not return null, when the refresh fails offline', async () => {
    const { backend, getIdTokenResult } = createTestBackend();
    getIdTokenResult.mockRejectedValue(
      new FirebaseError('auth/network-request-failed', 'Injected failure'),
    );

    await expect(backend.auth.getClaims()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('enableNetwork', () => {
  it('times out after 10 s', async () => {
    const { backend } = createTestBackend();
    jest.mocked(enableNetwork).mockReturnValue(new Promise(() => {}));
    const onError = jest.fn();

    backend.connection.enableNetwork().catch(onError);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(onError.mock.calls).toMatchObject([[{ code: 'unreachable' }]]);
  });
});
