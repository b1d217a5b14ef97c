import { getAuth } from 'firebase-admin/auth';

import { DEV_PIN_PEPPER } from '../../dev/emulatorConfig';
import { createFunctions } from '../../functions/src/createFunctions';
import { handleHubRequest } from '../../functions/src/ingest/handleHubRequest';

/**
 * Runs the functions in the Jest process against the emulators, so that a test can observe their
 * scheduler, logs and reads. `enqueueTask` is a mock that drops every task.
 */
export function createInProcessServer() {
  process.env.PIN_PEPPER = DEV_PIN_PEPPER;
  const enqueueTask = jest.fn().mockResolvedValue(undefined);
  const functions = createFunctions({ enqueueTask });
  return {
    enqueueTask,
    runDeadlineTask: (task) => functions.processAlertDeadline.run({ data: task }),
    callFunction: async (name, data, idToken?) => {
      const token = idToken && (await getAuth().verifyIdToken(idToken));
      return functions[name].run({ data, auth: token && { uid: token.uid, token } });
    },
    sendHubMessage: ({ hubKey }, body) =>
      handleHubRequest(
        { enqueueTask },
        {
          method: 'POST',
          path: '/ingest',
          headers: { authorization: `Bearer ${hubKey}` },
          rawBody: Buffer.from(JSON.stringify(body)),
        },
      ),
  };
}
