import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import { onTaskDispatched, type TaskQueueFunction } from 'firebase-functions/tasks';

import { createCallables, type Callables } from './createCallables';
import { processAlertDeadline } from './escalation/processAlertDeadline';
import { handleHubRequest } from './ingest/handleHubRequest';
import type { DeadlineScheduler } from './shared/deadlineScheduler';
import { reconcileSites } from './supervision/reconcileSites';

interface BeckonFunctions extends Callables {
  /** Serves `POST /alerts/ingest`. */
  alerts: HttpsFunction;
  processAlertDeadline: TaskQueueFunction<unknown>;
  reconcileSites: ScheduleFunction;
}

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(scheduler: DeadlineScheduler): BeckonFunctions {
  return {
    ...createCallables(scheduler),
    alerts: onRequest({ minInstances: 1, invoker: 'public' }, async (request, response) => {
      const { status, body } = await handleHubRequest(scheduler, request);
      response.status(status).json(body);
    }),
    processAlertDeadline: onTaskDispatched<unknown>(
      { retryConfig: { maxAttempts: 5, minBackoffSeconds: 1 } },
      (request) => processAlertDeadline(scheduler, request.data),
    ),
    reconcileSites: onSchedule('every 1 minutes', () => reconcileSites(scheduler)),
  };
}
