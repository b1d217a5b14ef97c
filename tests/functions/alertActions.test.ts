import {
  createTestSite,
  deleteTestSites,
  expireDeadline,
  getAlert,
  getAlertEvents,
  getShift,
  getTestFirestore,
  ingestAlert,
  provisionDevice,
  sendReset,
  signInStaff,
  updateDocument,
} from '../support/emulator';

let site;
let carer;
let alertId;

beforeEach(async () => {
  site = await createTestSite();
  carer = await signInStaff(site, { displayName: 'Maya Okafor' });
  alertId = (await ingestAlert(site)).id;
});

afterEach(deleteTestSites);

describe('acceptAlert', () => {
  it('makes the caller the assignee', async () => {
    expect(await carer.acceptAlert({ alertId })).toEqual({ ok: true });

    expect(await getAlert(alertId)).toMatchObject({
      state: 'accepted',
      acceptedByShiftId: carer.shiftId,
      acceptedByName: 'Maya Okafor',
    });
    expect((await getShift(carer.shiftId)).acceptedAlertIds).toEqual([alertId]);
  });

  it('records the response time from createdAt', async () => {
    const createdAt = Date.now() - 90_000;
    await updateDocument(`alerts/${alertId}`, { createdAt });

    await carer.acceptAlert({ alertId });

    const { acceptedAt, responseTimeSec } = await getAlert(alertId);
    expect(responseTimeSec).toBe(Math.floor((acceptedAt - createdAt) / 1000));
  });

  it('names the assignee to a second caller', async () => {
    const colleague = await signInStaff(site, { displayName: 'Tom Reyes' });
    await carer.acceptAlert({ alertId });

    const response = await colleague.acceptAlert({ alertId });

    expect(response).toEqual({ ok: false, reason: 'alreadyAccepted', acceptedBy: 'Maya Okafor' });
  });

  it('succeeds without a change when the assignee repeats it', async () => {
    await carer.acceptAlert({ alertId });
    const expectedAlert = await getAlert(alertId);

    expect(await carer.acceptAlert({ alertId })).toEqual({ ok: true });
    expect(await getAlert(alertId)).toEqual(expectedAlert);
  });

  it('refuses a resolved alert', async () => {
    await sendReset(site);

    expect(await carer.acceptAlert({ alertId })).toEqual({ ok: false, reason: 'alreadyResolved' });
  });
});

describe('releaseAlert', () => {
  it('returns the alert to new and keeps its first response', async () => {
    await carer.acceptAlert({ alertId });
    const { acceptedAt, responseTimeSec } = await getAlert(alertId);

    await carer.releaseAlert({ alertId });

    expect(await getAlert(alertId)).toMatchObject({
      state: 'new',
      acceptedByShiftId: null,
      releasedByShiftId: carer.shiftId,
      acceptedAt,
      responseTimeSec,
    });
  });

  it("lets a lead remove the alert from the assignee's shift", async () => {
    const lead = await signInStaff(site, { role: 'lead' });
    await carer.acceptAlert({ alertId });

    await lead.releaseAlert({ alertId });

    expect((await getShift(carer.shiftId)).acceptedAlertIds).toEqual([]);
  });
});

describe('resolveAlert', () => {
  it('stores the resolver, the resolve time and the trimmed notes', async () => {
    await carer.acceptAlert({ alertId });

    await carer.resolveAlert({ alertId, notes: ' Helped back to bed\n' });

    expect(await getAlert(alertId)).toMatchObject({
      state: 'resolved',
      resolvedByName: 'Maya Okafor',
      resolveTimeSec: expect.any(Number),
      notes: 'Helped back to bed',
    });
  });

  it('stores notes that end in a truncated emoji', async () => {
    await carer.acceptAlert({ alertId });

    await carer.resolveAlert({ alertId, notes: 'Settled \ud83d' });

    expect((await getAlert(alertId)).notes).toBe('Settled \ufffd');
  });

  it("lets a lead remove the alert from the assignee's shift", async () => {
    const lead = await signInStaff(site, { role: 'lead' });
    await carer.acceptAlert({ alertId });

    await lead.resolveAlert({ alertId });

    expect((await getShift(carer.shiftId)).acceptedAlertIds).toEqual([]);
  });

  it('resolves an escalated alert without a response time', async () => {
    await expireDeadline(alertId);

    await carer.resolveAlert({ alertId });

    expect(await getAlert(alertId)).toMatchObject({ state: 'resolved', responseTimeSec: null });
  });
});

describe.each(['releaseAlert', 'resolveAlert'])('%s', (callableName) => {
  it('refuses a new alert', async () => {
    expect(await carer[callableName]({ alertId })).toEqual({ ok: false, reason: 'notAccepted' });
  });

  it('refuses a nurse who is not the assignee', async () => {
    const nurse = await signInStaff(site, { role: 'nurse' });
    await carer.acceptAlert({ alertId });

    expect(await nurse[callableName]({ alertId })).toEqual({ ok: false, reason: 'notAssignee' });
  });
});

describe('ackDelivered', () => {
  it('is the only source of delivered events', async () => {
    expect(await getAlertEvents(alertId, 'delivered')).toEqual([]);
  });

  it('writes one event for repeated calls', async () => {
    await carer.ackDelivered({ alertId });
    await carer.ackDelivered({ alertId });

    expect(await getAlertEvents(alertId, 'delivered')).toEqual([
      expect.objectContaining({ shiftId: carer.shiftId, deviceId: carer.deviceId }),
    ]);
  });

  it('writes another event after an escalation', async () => {
    await carer.ackDelivered({ alertId });
    await expireDeadline(alertId);

    await carer.ackDelivered({ alertId });

    expect(await getAlertEvents(alertId, 'delivered')).toHaveLength(2);
  });

  it('names a display by its device name', async () => {
    const display = await provisionDevice(site, { kind: 'display', deviceName: 'Lounge TV' });

    await display.ackDelivered({ alertId });

    expect(await getAlertEvents(alertId, 'delivered')).toEqual([
      expect.objectContaining({ shiftId: null, actorName: 'Lounge TV' }),
    ]);
  });

  it('does not write the alert document', async () => {
    const alertRef = getTestFirestore().doc(`alerts/${alertId}`);
    const expectedUpdateTime = (await alertRef.get()).updateTime;

    await carer.ackDelivered({ alertId });

    expect((await alertRef.get()).updateTime).toEqual(expectedUpdateTime);
  });
});
