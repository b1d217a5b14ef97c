import {
  createTestSite,
  deleteTestSites,
  expireDeadline,
  getAlert,
  getAlertEvents,
  getAssistanceRequest,
  ingestAlert,
  signInStaff,
} from '../support/emulator';

let site;
let sender;

beforeEach(async () => {
  site = await createTestSite();
  sender = await signInStaff(site, { displayName: 'Maya Okafor' });
});

afterEach(deleteTestSites);

describe('a request from an alert', () => {
  let sourceAlertId;

  beforeEach(async () => {
    sourceAlertId = (await ingestAlert(site, { source: 'callButton' })).id;
    await sender.acceptAlert({ alertId: sourceAlertId });
  });

  it('raises a linked priority 1 alert at the same location', async () => {
    const { alertId, requestId } = await sender.requestAssistance({ alertId: sourceAlertId });

    expect(await getAlert(alertId)).toMatchObject({
      source: 'assistance',
      priority: 1,
      locationId: site.zoneA.locationId,
      sourceAlertId,
      assistanceRequestId: requestId,
    });
  });

  it('adds an assistRequested event to the source alert', async () => {
    await sender.requestAssistance({ alertId: sourceAlertId });

    expect(await getAlertEvents(sourceAlertId, 'assistRequested')).toHaveLength(1);
  });

  it('still escalates after the source alert is resolved', async () => {
    await signInStaff(site);
    const { alertId } = await sender.requestAssistance({ alertId: sourceAlertId });
    await sender.resolveAlert({ alertId: sourceAlertId });

    expect(await expireDeadline(alertId)).toMatchObject({ state: 'escalated', escalationLevel: 1 });
  });

  it('returns the same request with the newer note while it is unaccepted', async () => {
    const first = await sender.requestAssistance({ alertId: sourceAlertId, note: 'Hoist' });

    const second = await sender.requestAssistance({ alertId: sourceAlertId, note: 'Nurse too' });

    expect(second).toEqual(first);
    expect((await getAssistanceRequest(first.requestId)).note).toBe('Nurse too');
  });

  it('keeps the note when it is sent again without one', async () => {
    await sender.requestAssistance({ alertId: sourceAlertId, note: 'Hoist' });

    const { requestId } = await sender.requestAssistance({ alertId: sourceAlertId });

    expect((await getAssistanceRequest(requestId)).note).toBe('Hoist');
  });

  it('is a new request after acceptance', async () => {
    const colleague = await signInStaff(site);
    const first = await sender.requestAssistance({ alertId: sourceAlertId });
    await colleague.acceptAlert({ alertId: first.alertId });

    const second = await sender.requestAssistance({ alertId: sourceAlertId });

    expect(second.requestId).not.toBe(first.requestId);
  });
});

describe('a general request', () => {
  it('names the sender and the zone', async () => {
    const { alertId } = await sender.requestAssistance({ zoneId: site.zoneA.id });

    expect(await getAlert(alertId)).toMatchObject({
      senderName: 'Maya Okafor',
      locationId: null,
      locationName: site.zoneA.name,
    });
  });

  it('is a separate alert for another location', async () => {
    const { id: zoneId, locationId, locationName } = site.zoneA;
    await sender.requestAssistance({ zoneId });

    const { alertId } = await sender.requestAssistance({ zoneId, locationId });

    expect(await getAlert(alertId)).toMatchObject({ locationId, locationName });
  });

  it('rejects a locationId outside zoneId', async () => {
    const request = { zoneId: site.zoneA.id, locationId: site.zoneB.locationId };

    await expect(sender.requestAssistance(request)).rejects.toThrow('locationId');
  });

  it('does not count the sender as coverage', async () => {
    await signInStaff(site, { zoneIds: [site.zoneB.id] });

    const { alertId } = await sender.requestAssistance({ zoneId: site.zoneA.id });

    expect((await getAlert(alertId)).escalationLevel).toBe(2);
  });
});

describe('an open request', () => {
  let alertId;
  let requestId;

  beforeEach(async () => {
    ({ alertId, requestId } = await sender.requestAssistance({ zoneId: site.zoneA.id }));
  });

  it.each(['acceptAlert', 'joinAssistance'])('refuses %s by its sender', async (callableName) => {
    const response = await sender[callableName]({ alertId, requestId });

    expect(response).toEqual({ ok: false, reason: 'callerIsSender' });
  });

  it('lists the assignee and each joining shift once in responders', async () => {
    const [carer, nurse] = await Promise.all([
      signInStaff(site),
      signInStaff(site, { role: 'nurse' }),
    ]);

    await carer.acceptAlert({ alertId });
    await nurse.joinAssistance({ requestId });
    await nurse.joinAssistance({ requestId });

    const { responders } = await getAssistanceRequest(requestId);
    expect(responders).toEqual([carer.shiftId, nurse.shiftId]);
  });

  it('makes the first shift that joins the assignee', async () => {
    const [carer, nurse] = await Promise.all([
      signInStaff(site),
      signInStaff(site, { role: 'nurse' }),
    ]);

    await carer.joinAssistance({ requestId });
    await nurse.joinAssistance({ requestId });

    expect((await getAlert(alertId)).acceptedByShiftId).toBe(carer.shiftId);
  });

  it.each(['releaseAlert', 'endShift'])(
    'removes the assignee from responders on %s',
    async (callableName) => {
      const colleague = await signInStaff(site);
      await colleague.acceptAlert({ alertId });

      await colleague[callableName]({ alertId });

      expect((await getAssistanceRequest(requestId)).responders).toEqual([]);
    },
  );

  it('is cancelled by its sender, also after acceptance', async () => {
    const colleague = await signInStaff(site);
    await colleague.acceptAlert({ alertId });

    await sender.resolveAlert({ alertId });

    expect((await getAlert(alertId)).resolutionReason).toBe('cancelled');
  });

  it('refuses joinAssistance after it is cancelled', async () => {
    const colleague = await signInStaff(site);
    await sender.resolveAlert({ alertId });

    const response = await colleague.joinAssistance({ requestId });

    expect(response).toEqual({ ok: false, reason: 'alreadyResolved' });
  });
});
