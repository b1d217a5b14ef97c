import * as logger from 'firebase-functions/logger';

import { processAlertDeadline } from '../../functions/src/escalation/processAlertDeadline';
import {
  backdateDeadline,
  buildHubCall,
  createTestSite,
  deleteTestSites,
  expireDeadline,
  getAlert,
  getAlertEvents,
  runDeadlineTask,
  runReconcileSites,
  sendReset,
  signInStaff,
} from '../support/emulator';
import { runHubRequest } from '../support/emulator/inProcessServer';

jest.mock('firebase-functions/logger');

let scheduler;
let site;

async function ingestWithoutTask() {
  const { body } = await runHubRequest(site, buildHubCall(site), scheduler);
  return getAlert(body.alertId);
}

beforeEach(async () => {
  site = await createTestSite();
  await signInStaff(site);
  scheduler = { enqueueTask: jest.fn().mockResolvedValue(undefined) };
});

afterEach(deleteTestSites);

it('escalates to level 3 through reconcileSites when no task ever runs', async () => {
  const alert = await ingestWithoutTask();

  for (const expectedLevel of [1, 2, 3]) {
    await backdateDeadline(alert.id);
    await runReconcileSites();

    expect((await getAlert(alert.id)).escalationLevel).toBe(expectedLevel);
  }
});

it('answers 200 and logs the error when the enqueue fails', async () => {
  const error = new Error('Cloud Tasks is unavailable');
  scheduler.enqueueTask.mockRejectedValue(error);

  const { status, body } = await runHubRequest(site, buildHubCall(site), scheduler);

  expect(status).toBe(200);
  expect(logger.error).toHaveBeenCalledWith(expect.any(String), error, { alertId: body.alertId });
});

it('leaves the alert unchanged when its task runs early', async () => {
  const alert = await ingestWithoutTask();

  await runDeadlineTask(alert.id);

  expect(await getAlert(alert.id)).toEqual(alert);
});

it('enqueues an early task again', async () => {
  const { id: alertId, deadlineAt } = await ingestWithoutTask();
  scheduler.enqueueTask.mockClear();

  await processAlertDeadline(scheduler, { alertId, deadlineAt });

  expect(scheduler.enqueueTask.mock.calls).toEqual([[{ alertId, deadlineAt }]]);
});

it('discards the task of a replaced deadline', async () => {
  const { id: alertId, deadlineAt } = await ingestWithoutTask();
  scheduler.enqueueTask.mockClear();

  await processAlertDeadline(scheduler, { alertId, deadlineAt: deadlineAt - 60_000 });

  expect(scheduler.enqueueTask).not.toHaveBeenCalled();
});

it('escalates one level when a task runs twice at once', async () => {
  const alert = await ingestWithoutTask();
  await backdateDeadline(alert.id);

  await Promise.all([runDeadlineTask(alert.id), runDeadlineTask(alert.id)]);

  expect((await getAlert(alert.id)).escalationLevel).toBe(1);
  expect(await getAlertEvents(alert.id, 'escalated')).toHaveLength(1);
});

it('does not reopen an alert whose task runs after its resolution', async () => {
  const alert = await ingestWithoutTask();
  await sendReset(site);

  expect((await expireDeadline(alert.id)).state).toBe('resolved');
});
