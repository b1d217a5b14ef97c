import type { CallableName } from '../../domain/api/requests';
import type { ApiResponse } from '../../domain/api/responses';
import { EMULATOR_ENVIRONMENT, getFunctionsUrl } from '../emulatorConfig';

const REQUEST_TIMEOUT_MS = 120_000;

export interface AuthTokens {
  idToken: string;
  refreshToken: string;
}

/** An HttpsError from the server. `status` is its canonical code, such as `INVALID_ARGUMENT`. */
class CallableError extends Error {
  readonly status: string;

  constructor(status: string, message: string) {
    super(message);
    this.status = status;
  }
}

function postJson(url: string, body: unknown, bearerToken?: string): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

/** Returns the body text. Rejects unless the response status is 2xx. */
export async function requireOkStatus(response: Response): Promise<string> {
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${text}`);
  }
  return text;
}

/** Posts `body` as JSON to `path` under the functions URL. */
export function postToFunction(
  path: string,
  body: unknown,
  bearerToken?: string,
): Promise<Response> {
  return postJson(`${getFunctionsUrl()}/${path}`, body, bearerToken);
}

/** `data` is untyped, so that a test can send invalid arguments. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  data: unknown = null,
  idToken?: string,
): Promise<ApiResponse<Name>> {
  const response = await postToFunction(name, { data }, idToken);
  const { result, error } = await response.json();
  if (error) {
    throw new CallableError(error.status, error.message);
  }
  return result;
}

/** Narrows a response to its success. Throws for a refusal. */
export function requireSuccess<Result extends { ok: boolean }>(
  result: Result,
): Extract<Result, { ok: true }> {
  if (!result.ok) {
    throw new Error(`Expected ok: true; received ${JSON.stringify(result)}`);
  }
  return result as Extract<Result, { ok: true }>;
}

/** The emulator never fires a schedule, and serves the function with the suffix `-0`. */
export async function runReconcileSites(): Promise<void> {
  await requireOkStatus(await postToFunction('reconcileSites-0', {}));
}

async function postToAuthEmulator<Result>(path: string, body: object): Promise<Result> {
  // The Auth emulator accepts any API key.
  const url = `http://${EMULATOR_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST}/${path}?key=demo`;
  return JSON.parse(await requireOkStatus(await postJson(url, body)));
}

/** Signs in to the Auth emulator, as `signInWithCustomToken` does. */
export async function exchangeCustomToken(customToken: string): Promise<AuthTokens> {
  const { idToken, refreshToken } = await postToAuthEmulator<AuthTokens>(
    'identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken',
    { token: customToken, returnSecureToken: true },
  );
  return { idToken, refreshToken };
}

export async function refreshIdToken(refreshToken: string): Promise<string> {
  const response = await postToAuthEmulator<{ id_token: string }>(
    'securetoken.googleapis.com/v1/token',
    { grantType: 'refresh_token', refreshToken },
  );
  return response.id_token;
}
