import {
  buildAcceptedAlert,
  buildAlert,
  buildColleagueShift,
  buildShift,
  NOW,
  ZONE_A,
  ZONE_B,
} from '../../../tests/support/builders';
import { advanceTime, captureWarnings, startTestDevice } from '../../../tests/support/testDevice';
import { BackendError } from '../../shared/services/backend';
import { saveZones } from '../session/sessionActions';

function buildEscalatedAlert(escalationLevel: 1 | 2 | 3, zoneId = ZONE_A.id) {
  return buildAlert({
    state: 'escalated',
    escalationLevel,
    notificationSequence: escalationLevel + 1,
    zoneId,
  });
}

describe('recipients', () => {
  it('notifies of an alert in its zone, with location, kind and Accept', async () => {
    const device = await startTestDevice();

    await device.updateServer({ alerts: [buildAlert()] });

    expect(device.getShownNotifications()).toEqual([
      {
        id: 'alert-alert-1',
        channel: 'priority1',
        title: 'Room 12 bathroom',
        body: 'Urgent · Fall',
        alertId: 'alert-1',
        hasAcceptAction: true,
      },
    ]);
  });

  it.each([
    ['level 2 in another zone', buildEscalatedAlert(2, ZONE_B.id)],
    ['level 3 in another zone', buildEscalatedAlert(3, ZONE_B.id)],
    ['an alert with no zone', buildAlert({ zoneId: null })],
    ['a request from a colleague', buildAlert({ senderShiftId: 'shift-2' })],
    ['a release by a colleague', buildAlert({ releasedByShiftId: 'shift-2' })],
  ])('notifies of %s', async (_, alert) => {
    const device = await startTestDevice({ alerts: [alert] });

    expect(device.getNotificationLog()).toHaveLength(1);
  });

  it.each([
    ['level 1 in another zone', buildEscalatedAlert(1, ZONE_B.id)],
    ['an accepted alert', buildAcceptedAlert(buildColleagueShift())],
    ['its own request', buildAlert({ senderShiftId: 'shift-1' })],
    ['its own release', buildAlert({ releasedByShiftId: 'shift-1' })],
  ])('does not notify of %s', async (_, alert) => {
    const device = await startTestDevice({ alerts: [alert] });

    expect(device.getNotificationLog()).toEqual([]);
  });

  it.each([
    ['the assignee', buildShift(), buildShift()],
    ['a nurse', buildShift({ role: 'nurse' }), buildColleagueShift()],
    ['a lead', buildShift({ role: 'lead' }), buildColleagueShift()],
  ])('notifies %s of an overdue alert in any zone, without Accept', async (_, shift, assignee) => {
    const alert = buildAcceptedAlert(assignee, { overdueAt: NOW, zoneId: ZONE_B.id });

    const device = await startTestDevice({ shift, alerts: [alert] });

    expect(device.getShownNotifications()).toMatchObject([
      { body: expect.stringContaining('Overdue'), hasAcceptAction: false },
    ]);
  });

  it("does not notify a carer of a colleague's overdue alert", async () => {
    const alert = buildAcceptedAlert(buildColleagueShift(), { overdueAt: NOW });

    const device = await startTestDevice({ alerts: [alert] });

    expect(device.getNotificationLog()).toEqual([]);
  });

  it.each([
    [0, 0],
    [0, 1],
    [1, 2],
  ] as const)('posts %i notifications for level %i during DND', async (expectedCount, level) => {
    const device = await startTestDevice({ shift: buildShift({ dndUntil: NOW + 60_000 }) });

    await device.updateServer({ alerts: [buildAlert({ escalationLevel: level })] });

    expect(device.getNotificationLog()).toHaveLength(expectedCount);
  });
});

describe('notificationSequence', () => {
  it('does not notify again while the sequence is unchanged', async () => {
    const device = await startTestDevice({ alerts: [buildAlert()] });

    await device.updateServer({ alerts: [buildAlert({ occurrenceCount: 2 })] });

    expect(device.getNotificationLog()).toHaveLength(1);
  });

  it('replaces the notification on escalation', async () => {
    const device = await startTestDevice({ alerts: [buildAlert()] });

    await device.updateServer({ alerts: [buildEscalatedAlert(1)] });

    expect(device.getShownNotifications()).toMatchObject([
      { body: 'Urgent · Fall · Escalated · level 1' },
    ]);
  });

  it.each([
    [0, 'carer'],
    [0, 'nurse'],
    [1, 'lead'],
  ] as const)('posts %i notifications to a %s for the step to level 3', async (count, role) => {
    const device = await startTestDevice({
      shift: buildShift({ role }),
      alerts: [buildEscalatedAlert(2)],
    });

    await device.updateServer({ alerts: [buildEscalatedAlert(3)] });

    expect(device.getNotificationLog().slice(1)).toHaveLength(count);
  });
});

describe('an alert that is already waiting', () => {
  it('notifies at sign-in', async () => {
    const device = await startTestDevice({ shift: null, alerts: [buildAlert()] });
    expect(device.getNotificationLog()).toEqual([]);

    await device.signInStaff(buildShift());

    expect(device.getNotificationLog()).toHaveLength(1);
  });

  it('notifies at reconnect, unless it was notified before', async () => {
    const device = await startTestDevice({ alerts: [buildAlert()] });
    await device.disconnectServer();

    await device.updateServer({ alerts: [buildAlert(), buildAlert({ id: 'alert-2' })] });
    await device.updateServer({ isReachable: true });
    await advanceTime(1_000);

    expect(device.getNotificationLog()).toMatchObject([
      { alertId: 'alert-1' },
      { alertId: 'alert-2' },
    ]);
  });

  it('notifies when DND expires by the server clock', async () => {
    const clockOffsetMs = -3_600_000;
    const shift = buildShift({ dndUntil: NOW + clockOffsetMs + 25_000 });
    const device = await startTestDevice({ shift, clockOffsetMs });
    await device.updateServer({ alerts: [buildAlert()] });
    await advanceTime(24_999);
    expect(device.getNotificationLog()).toEqual([]);

    await advanceTime(1);

    expect(device.getNotificationLog()).toHaveLength(1);
  });

  it('notifies when DND is ended early', async () => {
    const shift = buildShift({ dndUntil: NOW + 60_000 });
    const device = await startTestDevice({ shift, alerts: [buildAlert()] });

    await device.updateServer({ shifts: [buildShift()] });

    expect(device.getNotificationLog()).toHaveLength(1);
  });

  it('notifies when the shift adds its zone', async () => {
    const device = await startTestDevice({ alerts: [buildAlert({ zoneId: ZONE_B.id })] });

    await saveZones(device.services, [ZONE_A.id, ZONE_B.id]);

    expect(device.getNotificationLog()).toHaveLength(1);
  });
});

describe('dismissal', () => {
  it.each([
    ['accepted', buildAcceptedAlert(buildColleagueShift())],
    ['resolved', buildAlert({ state: 'resolved' })],
  ])('dismisses only the alert that was %s', async (_, changedAlert) => {
    const otherAlert = buildAlert({ id: 'alert-2' });
    const device = await startTestDevice({ alerts: [buildAlert(), otherAlert] });

    await device.updateServer({ alerts: [changedAlert, otherAlert] });

    expect(device.getShownNotifications()).toMatchObject([{ alertId: 'alert-2' }]);
  });
});

describe('ackDelivered', () => {
  it('follows each notification', async () => {
    const device = await startTestDevice({ alerts: [buildAlert()] });

    await device.updateServer({ alerts: [buildEscalatedAlert(1)] });

    const expectedRequest = { alertId: 'alert-1' };
    expect(device.server.getRequests('ackDelivered')).toEqual([expectedRequest, expectedRequest]);
  });

  it('is retried until it succeeds', async () => {
    const device = await startTestDevice();
    const error = new BackendError('unreachable', 'Injected failure');
    device.server.handlers.ackDelivered = jest
      .fn()
      .mockRejectedValueOnce(error)
      .mockResolvedValue({ ok: true });

    await device.updateServer({ alerts: [buildAlert()] });
    await advanceTime(60_000);

    expect(device.server.getRequests('ackDelivered')).toHaveLength(2);
  });

  it('omits only the alert whose notification failed', async () => {
    captureWarnings();
    const { phone, server, updateServer } = await startTestDevice();
    jest.spyOn(phone.services.notifications, 'showNotification').mockRejectedValueOnce(new Error());

    await updateServer({ alerts: [buildAlert(), buildAlert({ id: 'alert-2', priority: 2 })] });

    expect(server.getRequests('ackDelivered')).toEqual([{ alertId: 'alert-2' }]);
  });
});
