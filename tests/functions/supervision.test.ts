import {
  backdateDeadline,
  createTestSite,
  deleteDocument,
  deleteTestSites,
  getAlert,
  getShift,
  ingestAlert,
  revokeDevice,
  runReconcileSites,
  sendHeartbeat,
  signInOnDevice,
  signInStaff,
  updateDocument,
} from '../support/emulator';

let site;
let carer;
let alertId;

async function reconcileWithHeartbeatAge(heartbeatAgeMs) {
  await sendHeartbeat(carer, Date.now() - heartbeatAgeMs);
  await runReconcileSites();
}

beforeEach(async () => {
  site = await createTestSite();
  carer = await signInStaff(site);
  alertId = (await ingestAlert(site)).id;
});

afterEach(deleteTestSites);

describe('a shift without heartbeats', () => {
  it('is unreachable 45 s after the last heartbeat', async () => {
    await reconcileWithHeartbeatAge(45_000);

    expect((await getShift(carer.shiftId)).unreachableSince).not.toBeNull();
  });

  it('is unreachable 45 s after sign-in when it never sent one', async () => {
    const startedAt = Date.now() - 45_000;
    await updateDocument(`shifts/${carer.shiftId}`, { startedAt });

    await runReconcileSites();

    expect((await getShift(carer.shiftId)).unreachableSince).toBe(startedAt);
  });

  it("does not inherit the last heartbeat of the device's previous shift", async () => {
    await sendHeartbeat(carer, Date.now() - 3_600_000);
    const { shiftId } = await signInOnDevice(carer, carer);

    await runReconcileSites();

    expect((await getShift(shiftId)).unreachableSince).toBeNull();
  });

  it('stops covering a waiting alert', async () => {
    await signInStaff(site, { zoneIds: [site.zoneB.id] });

    await reconcileWithHeartbeatAge(45_000);

    expect((await getAlert(alertId)).escalationLevel).toBe(2);
  });

  it('does not cover a new alert', async () => {
    await reconcileWithHeartbeatAge(45_000);

    expect((await ingestAlert(site, { source: 'door' })).escalationLevel).toBe(3);
  });

  it('keeps its accepted alerts after 1 minute', async () => {
    await carer.acceptAlert({ alertId });

    await reconcileWithHeartbeatAge(60_000);

    expect((await getAlert(alertId)).state).toBe('accepted');
  });

  it('has its accepted alerts released after 3 minutes', async () => {
    await carer.acceptAlert({ alertId });

    await reconcileWithHeartbeatAge(180_000);

    expect(await getAlert(alertId)).toMatchObject({ acceptedByShiftId: null, escalationLevel: 3 });
    expect(await getShift(carer.shiftId)).toMatchObject({ acceptedAlertIds: [], endedAt: null });
  });

  it('ends after 12 hours', async () => {
    await reconcileWithHeartbeatAge(12 * 3_600_000);

    expect((await getShift(carer.shiftId)).endReason).toBe('unreachable');
  });

  it('is reachable again once heartbeats return', async () => {
    await reconcileWithHeartbeatAge(45_000);

    await reconcileWithHeartbeatAge(0);

    expect((await getShift(carer.shiftId)).unreachableSince).toBeNull();
  });
});

describe('reconcileSites', () => {
  it.each([
    ['revoked device', 'deviceRevoked', () => revokeDevice(carer)],
    ['deleted device', 'deviceRevoked', () => deleteDocument(`devices/${carer.deviceId}`)],
    [
      'disabled staff member',
      'staffDisabled',
      () => updateDocument(`staff/${carer.staffId}`, { disabled: true }),
    ],
    ['deleted staff member', 'staffDisabled', () => deleteDocument(`staff/${carer.staffId}`)],
  ])(
    'ends the shift of a %s and releases its alert',
    async (_description, endReason, applyChange) => {
      await carer.acceptAlert({ alertId });
      await applyChange();

      await runReconcileSites();

      expect((await getShift(carer.shiftId)).endReason).toBe(endReason);
      expect((await getAlert(alertId)).acceptedByShiftId).toBeNull();
    },
  );

  it('releases an alert whose shift was ended directly in Firestore', async () => {
    await carer.acceptAlert({ alertId });
    await updateDocument(`shifts/${carer.shiftId}`, { endedAt: Date.now() });

    await runReconcileSites();

    expect((await getAlert(alertId)).acceptedByShiftId).toBeNull();
  });

  it('marks an accepted alert overdue when its task is lost', async () => {
    await carer.acceptAlert({ alertId });
    await backdateDeadline(alertId);

    await runReconcileSites();

    expect(await getAlert(alertId)).toMatchObject({
      state: 'accepted',
      overdueAt: expect.any(Number),
    });
  });
});
