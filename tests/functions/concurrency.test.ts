import {
  backdateDeadline,
  buildHubCall,
  countSiteDocuments,
  createTestSite,
  deleteTestSites,
  getAlert,
  getAlertEvents,
  ingestAlert,
  runDeadlineTask,
  sendReset,
  signInStaff,
} from '../support/emulator';

const REQUEST_COUNT = 20;

let site;

function runConcurrently(operation) {
  return Promise.all(Array.from({ length: REQUEST_COUNT }, (_value, index) => operation(index)));
}

beforeEach(async () => {
  site = await createTestSite();
});

afterEach(deleteTestSites);

it('raises one alert with one press for 20 concurrent hub retries', async () => {
  const call = buildHubCall(site);

  const alerts = await runConcurrently(() => ingestAlert(site, call));

  expect(new Set(alerts.map((alert) => alert.id)).size).toBe(1);
  expect((await getAlert(alerts[0].id)).occurrenceCount).toBe(1);
  expect(await countSiteDocuments(site.id, 'alerts')).toBe(1);
});

it('raises 20 alerts for 20 concurrent calls from different locations', async () => {
  await runConcurrently((index) => ingestAlert(site, { locationId: `room-${index}` }));

  expect(await countSiteDocuments(site.id, 'alerts')).toBe(REQUEST_COUNT);
});

it('gives the alert to one of 20 concurrent accepts, and names that shift to the others', async () => {
  const carers = [];
  for (let index = 0; index < REQUEST_COUNT; index++) {
    carers.push(await signInStaff(site, { displayName: `Carer ${index}` }));
  }
  const { id: alertId } = await ingestAlert(site);

  const responses = await Promise.all(carers.map((carer) => carer.acceptAlert({ alertId })));

  const { acceptedByShiftId, acceptedByName } = await getAlert(alertId);
  const refusal = { ok: false, reason: 'alreadyAccepted', acceptedBy: acceptedByName };
  expect(responses).toEqual(
    carers.map((carer) => (carer.shiftId === acceptedByShiftId ? { ok: true } : refusal)),
  );
  expect(await getAlertEvents(alertId, 'accepted')).toHaveLength(1);
});

describe('an accept', () => {
  let carer;
  let alertId;

  beforeEach(async () => {
    carer = await signInStaff(site);
    alertId = (await ingestAlert(site)).id;
  });

  it('that races a deadline leaves the alert accepted and not overdue', async () => {
    await backdateDeadline(alertId);

    await Promise.all([carer.acceptAlert({ alertId }), runDeadlineTask(alertId)]);

    expect(await getAlert(alertId)).toMatchObject({
      state: 'accepted',
      acceptedByShiftId: carer.shiftId,
      overdueAt: null,
    });
  });

  it('that races a reset either keeps the alert or is refused', async () => {
    const [accept, reset] = await Promise.all([carer.acceptAlert({ alertId }), sendReset(site)]);

    const { state } = await getAlert(alertId);
    expect([
      { isAccepted: true, resolvedAlertIds: [], state: 'accepted' },
      { isAccepted: false, resolvedAlertIds: [alertId], state: 'resolved' },
    ]).toContainEqual({ isAccepted: accept.ok, ...reset.body, state });
  });

  it("that races the caller's sign-out leaves the alert open without an assignee", async () => {
    await Promise.allSettled([carer.acceptAlert({ alertId }), carer.endShift()]);

    expect(await getAlert(alertId)).toMatchObject({ state: 'escalated', acceptedByShiftId: null });
  });
});
