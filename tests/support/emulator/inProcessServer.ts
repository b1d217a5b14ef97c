import { getAuth } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';

import { DEV_PIN_PEPPER } from '../../../dev/emulatorConfig';
import type { CallableName } from '../../../domain/api/requests';
import type { ApiResponse } from '../../../domain/api/responses';
import { createCallables } from '../../../functions/src/createCallables';
import { handleHubRequest } from '../../../functions/src/ingest/handleHubRequest';
import type { DeadlineScheduler } from '../../../functions/src/shared/deadlineScheduler';
import type { HubResponse } from './alerts';
import type { TestSite } from './sites';

// These run the functions in this process against the emulators, so that the caller can observe
// their scheduler, logs and reads.

export const NO_OP_SCHEDULER: DeadlineScheduler = { enqueueTask: async () => {} };

export async function runCallable<Name extends CallableName>(
  name: Name,
  data: unknown,
  idToken?: string,
): Promise<ApiResponse<Name>> {
  process.env.PIN_PEPPER = DEV_PIN_PEPPER;
  const token = idToken && (await getAuth().verifyIdToken(idToken));
  const request = { data, auth: token && { uid: token.uid, token } } as CallableRequest;
  return createCallables(NO_OP_SCHEDULER)[name].run(request);
}

export function runHubRequest(
  { hubKey }: Pick<TestSite, 'hubKey'>,
  body: unknown,
  scheduler = NO_OP_SCHEDULER,
): Promise<HubResponse> {
  return handleHubRequest(scheduler, {
    method: 'POST',
    path: '/ingest',
    headers: { authorization: `Bearer ${hubKey}` },
    rawBody: Buffer.from(JSON.stringify(body)),
  });
}
