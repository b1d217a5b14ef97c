import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { formatValidationError } from '../../../domain/api/formatValidationError';
import { epochMsSchema, idSchema } from '../../../domain/schemas/fields';
import type { DeadlineScheduler } from '../shared/deadlineScheduler';
import { getDocumentRef, parseAlertDocument } from '../shared/documents';
import { readCoverageShifts, readSite } from '../shared/sites';
import { reconcileAlert } from './reconcileAlerts';

const taskSchema = z.object({ alertId: idSchema, deadlineAt: epochMsSchema.nullish() });

/** The stored `deadlineAt` decides, so a task can run early, late or more than once. */
export async function processAlertDeadline(
  scheduler: DeadlineScheduler,
  data: unknown,
): Promise<void> {
  const { data: task, error } = taskSchema.safeParse(data);
  if (error) {
    // Throwing would make Cloud Tasks retry a payload that can never succeed.
    logger.error('Ignored a malformed task', { error: formatValidationError(error, 'data') });
    return;
  }
  const snapshot = await getDocumentRef('alerts', task.alertId).get();
  const alert = snapshot.exists ? parseAlertDocument(snapshot) : null;
  if (!alert || alert.deadlineAt === null) {
    return;
  }
  if (alert.deadlineAt > Date.now()) {
    // An early task is enqueued again. A different deadlineAt already has its own task.
    if (alert.deadlineAt === task.deadlineAt) {
      await scheduler.enqueueTask({ alertId: alert.id, deadlineAt: alert.deadlineAt });
    }
    return;
  }
  const [site, shifts] = await Promise.all([
    readSite(alert.siteId),
    readCoverageShifts(alert.siteId, alert),
  ]);
  await reconcileAlert(scheduler, { site, shifts }, alert.id);
}
