import type { ApiRequest, CallableName } from '../../domain/api/requests';
import type { ApiResponse } from '../../domain/api/responses';
import { EMULATOR_PORTS, getFunctionsUrl, LOOPBACK_HOST } from '../emulatorConfig';

const REQUEST_TIMEOUT_MS = 120_000;

// The Auth emulator accepts any API key.
const SIGN_IN_URL =
  `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}` +
  '/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo';

type SuccessResponse<Name extends CallableName> = Extract<ApiResponse<Name>, { ok: true }>;

/** Rejects unless the response status is 2xx. */
export async function postJson(url: string, body: object, bearerToken?: string): Promise<Response> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned HTTP ${response.status}: ${await response.text()}`);
  }
  return response;
}

/** Calls a callable function on the emulator. Rejects on a refusal. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  data: ApiRequest<Name>,
  idToken?: string,
): Promise<SuccessResponse<Name>> {
  const response = await postJson(`${getFunctionsUrl()}/${name}`, { data }, idToken);
  const { result } = (await response.json()) as { result: ApiResponse<CallableName> };
  if (!result.ok) {
    throw new Error(`${name} was refused with reason "${result.reason}"`);
  }
  return result as SuccessResponse<Name>;
}

export async function fetchIdToken(customToken: string): Promise<string> {
  const response = await postJson(SIGN_IN_URL, { token: customToken, returnSecureToken: true });
  return ((await response.json()) as { idToken: string }).idToken;
}
