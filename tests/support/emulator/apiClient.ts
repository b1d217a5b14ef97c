import { EMULATOR_ENVIRONMENT, getFunctionsUrl } from '../../../dev/emulatorConfig';
import { requestSchemas, type ApiRequest, type CallableName } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';

/** One method for each callable, called with one ID token. */
export type ApiClient = {
  [Name in CallableName]: (request?: ApiRequest<Name>) => Promise<ApiResponse<Name>>;
};

/** An HttpsError from the server. `status` is its canonical code, such as `INVALID_ARGUMENT`. */
export class CallableError extends Error {
  readonly status: string;

  constructor(status: string, message: string) {
    super(message);
    this.status = status;
  }
}

/** Posts `body` as JSON to a path under the functions URL. */
export function postJson(path: string, body: unknown, bearerToken?: string): Promise<Response> {
  return fetch(`${getFunctionsUrl()}/${path}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
    },
    body: JSON.stringify(body),
  });
}

/** `data` is untyped, so that a test can send invalid arguments. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  data: unknown = null,
  idToken?: string,
): Promise<ApiResponse<Name>> {
  const response = await postJson(name, { data }, idToken);
  const { result, error } = await response.json();
  if (error) {
    throw new CallableError(error.status, error.message);
  }
  return result;
}

export function createApiClient(idToken?: string): ApiClient {
  const names = Object.keys(requestSchemas) as CallableName[];
  const methods = names.map((name) => [name, (data: unknown) => callFunction(name, data, idToken)]);
  return Object.fromEntries(methods);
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

/** Signs in to the Auth emulator, as `signInWithCustomToken` does. */
export async function exchangeCustomToken(
  customToken: string,
): Promise<{ idToken: string; refreshToken: string }> {
  const { idToken, refreshToken } = await postToAuthEmulator(
    'identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken',
    { token: customToken, returnSecureToken: true },
  ).then((response) => response.json());
  return { idToken, refreshToken };
}

export async function refreshIdToken(refreshToken: string): Promise<string> {
  const response = await postToAuthEmulator('securetoken.googleapis.com/v1/token', {
    grantType: 'refresh_token',
    refreshToken,
  });
  return (await response.json()).id_token;
}

async function postToAuthEmulator(path: string, body: object): Promise<Response> {
  const url = `http://${EMULATOR_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST}/${path}?key=test`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return requireOkStatus(response);
}

export async function requireOkStatus(response: Response): Promise<Response> {
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
  }
  return response;
}
