import {
  buildAcceptedAlert,
  buildAlert,
  buildColleagueShift,
  buildDevice,
  buildShift,
  NOW,
  ZONE_A,
  ZONE_B,
} from '../../../tests/support/builders';
import { resolveAfter } from '../../../tests/support/resolveAfter';
import {
  advanceTime,
  captureWarnings,
  startTestDevice,
  type TestDeviceOptions,
} from '../../../tests/support/testDevice';
import { hasNotification } from '../../store/useIncomingAlertStore';
import { usePreferenceStore } from '../../store/usePreferenceStore';
import { endShift } from '../session/sessionActions';
import { SPEECH_DELAY_MS } from './speechQueue';

const LEVEL_2 = { state: 'escalated', escalationLevel: 2, notificationSequence: 3 } as const;
const LEVEL_3 = { state: 'escalated', escalationLevel: 3, notificationSequence: 4 } as const;

describe.each(['handheld', 'display'] as const)('the repeating tone on a %s', (kind) => {
  const device = buildDevice({ kind });

  it.each([
    ['every 15 s for priority 1', buildAlert(), [1, 1, 1]],
    ['every 15 s for level 3', buildAlert({ ...LEVEL_3, priority: 2 }), [2, 2, 2]],
    ['never for priority 2 below level 3', buildAlert({ ...LEVEL_2, priority: 2 }), []],
    ['never for an alert that did not notify', buildAlert({ zoneId: ZONE_B.id }), []],
  ])('plays %s', async (_, alert, expectedTones) => {
    const { playedTones } = await startTestDevice({ device, alerts: [alert] });
    const initialToneCount = playedTones.length;

    await advanceTime(45_000);

    expect(playedTones.slice(initialToneCount)).toEqual(expectedTones);
  });

  it('starts at the step to level 3', async () => {
    const alert = buildAlert({ ...LEVEL_2, priority: 2 });
    const { playedTones, updateServer } = await startTestDevice({ device, alerts: [alert] });
    await updateServer({ alerts: [{ ...alert, ...LEVEL_3 }] });
    const initialToneCount = playedTones.length;

    await advanceTime(15_000);

    expect(playedTones.slice(initialToneCount)).toEqual([2]);
  });

  it('stops on acceptance', async () => {
    const { playedTones, updateServer } = await startTestDevice({ device, alerts: [buildAlert()] });

    await updateServer({ alerts: [buildAcceptedAlert(buildColleagueShift())] });
    await advanceTime(45_000);

    expect(playedTones).toEqual([1]);
  });
});

describe('the tone player on a handheld', () => {
  const alerts = [buildAlert({ priority: 2 })];

  it.each([1, 2, 3] as const)('plays the tone for priority %i', async (priority) => {
    const { playedTones, updateServer } = await startTestDevice();

    await updateServer({ alerts: [buildAlert({ priority })] });

    expect(playedTones).toEqual([priority]);
  });

  it('plays only the most urgent tone for simultaneous alerts', async () => {
    const { playedTones, updateServer } = await startTestDevice();

    await updateServer({ alerts: [buildAlert({ id: 'alert-2', priority: 3 }), ...alerts] });

    expect(playedTones).toEqual([2]);
  });

  it('plays when notifications are blocked', async () => {
    const { playedTones, updateServer } = await startTestDevice({
      phone: { permissions: { notifications: 'blocked', background: 'granted', wifi: 'granted' } },
    });

    await updateServer({ alerts });

    expect(playedTones).toEqual([2]);
  });

  it('plays when the notification fails', async () => {
    captureWarnings();
    const { phone, playedTones, updateServer } = await startTestDevice();
    jest.spyOn(phone.services.notifications, 'showNotification').mockRejectedValue(new Error());

    await updateServer({ alerts });

    expect(playedTones).toEqual([2]);
  });
});

describe('a board', () => {
  function startBoard(zoneIds = [ZONE_A.id]) {
    return startTestDevice({ device: buildDevice({ kind: 'display', zoneIds }) });
  }

  it.each([
    ['an alert in its zone', [ZONE_A.id], buildAlert()],
    ['any zone when none is chosen', [], buildAlert({ zoneId: ZONE_B.id })],
    ['level 3 in another zone', [ZONE_A.id], buildAlert({ ...LEVEL_3, zoneId: ZONE_B.id })],
  ])('flashes, sounds and acknowledges for %s', async (_, zoneIds, alert) => {
    const board = await startBoard(zoneIds);

    await board.updateServer({ alerts: [alert] });

    expect(hasNotification(alert)).toBe(true);
    expect(board.playedTones).toEqual([1]);
    expect(board.server.getRequests('ackDelivered')).toEqual([{ alertId: alert.id }]);
  });

  it.each([
    ['level 2 in another zone', buildAlert({ ...LEVEL_2, zoneId: ZONE_B.id })],
    ['an overdue alert', buildAcceptedAlert(buildShift(), { overdueAt: NOW })],
  ])('does not notify of %s', async (_, alert) => {
    const board = await startBoard();

    await board.updateServer({ alerts: [alert] });

    expect(hasNotification(alert)).toBe(false);
    expect(board.playedTones).toEqual([]);
  });

  it('flashes without sound while the tone is off', async () => {
    usePreferenceStore.setState({ boardToneOn: false });
    const board = await startBoard();

    await board.updateServer({ alerts: [buildAlert()] });
    await advanceTime(15_000);

    expect(hasNotification(buildAlert())).toBe(true);
    expect(board.playedTones).toEqual([]);
  });

  it('sounds the step to level 3 although the tone is off', async () => {
    usePreferenceStore.setState({ boardToneOn: false });
    const board = await startBoard();
    await board.updateServer({ alerts: [buildAlert(LEVEL_2)] });

    await board.updateServer({ alerts: [buildAlert(LEVEL_3)] });

    expect(board.playedTones).toEqual([1]);
  });
});

describe('spoken alerts', () => {
  const UTTERANCE_DURATION_MS = 4_000;
  const urgentAlert = buildAlert({ id: 'urgent', priority: 1, locationName: 'Room 1' });
  const standardAlert = buildAlert({ id: 'standard', priority: 2, locationName: 'Room 2' });
  const lowAlert = buildAlert({ id: 'low', priority: 3, locationName: 'Room 3' });

  async function startSpeakingDevice(options: TestDeviceOptions) {
    usePreferenceStore.setState({ spokenAlerts: true });
    const device = await startTestDevice(options);
    const speakText = jest
      .spyOn(device.phone.services.speech, 'speakText')
      .mockImplementation(() => resolveAfter(UTTERANCE_DURATION_MS, undefined));
    return {
      ...device,
      speakText,
      getSpokenTexts: () => speakText.mock.calls.map(([text]) => text),
    };
  }

  it('are off by default', async () => {
    const { phone } = await startTestDevice({ alerts: [urgentAlert] });

    await advanceTime(20_000);

    expect(phone.getState().utterances).toEqual([]);
  });

  it('speak three simultaneous alerts in priority order', async () => {
    const device = await startSpeakingDevice({ alerts: [lowAlert, urgentAlert, standardAlert] });

    await advanceTime(20_000);

    expect(device.getSpokenTexts()).toEqual([
      'Urgent – Room 1 – Fall',
      'Standard – Room 2 – Fall',
      'Low – Room 3 – Fall',
    ]);
  });

  it('speak a later urgent alert before the queued ones', async () => {
    const device = await startSpeakingDevice({ alerts: [standardAlert, lowAlert] });
    await advanceTime(SPEECH_DELAY_MS);

    await device.updateServer({ alerts: [standardAlert, lowAlert, urgentAlert] });
    await advanceTime(20_000);

    expect(device.getSpokenTexts()).toEqual([
      'Standard – Room 2 – Fall',
      'Urgent – Room 1 – Fall',
      'Low – Room 3 – Fall',
    ]);
  });

  it('never interrupt an utterance', async () => {
    const device = await startSpeakingDevice({ alerts: [lowAlert] });
    await advanceTime(SPEECH_DELAY_MS);

    await device.updateServer({ alerts: [lowAlert, urgentAlert] });
    await advanceTime(UTTERANCE_DURATION_MS - 1);

    expect(device.getSpokenTexts()).toEqual(['Low – Room 3 – Fall']);
  });

  it('skip an alert that was accepted while queued', async () => {
    const device = await startSpeakingDevice({ alerts: [urgentAlert, lowAlert] });
    await advanceTime(SPEECH_DELAY_MS);

    const acceptedAlert = buildAcceptedAlert(buildColleagueShift(), { id: lowAlert.id });
    await device.updateServer({ alerts: [urgentAlert, acceptedAlert] });
    await advanceTime(20_000);

    expect(device.getSpokenTexts()).toEqual(['Urgent – Room 1 – Fall']);
  });

  it('continue after a failed utterance', async () => {
    captureWarnings();
    const device = await startSpeakingDevice({ alerts: [urgentAlert, lowAlert] });
    device.speakText.mockRejectedValueOnce(new Error());

    await advanceTime(20_000);

    expect(device.getSpokenTexts()).toContain('Low – Room 3 – Fall');
  });

  it('use the shift language', async () => {
    const shift = buildShift({ languageOverride: 'es-MX' });
    const alert = { ...urgentAlert, assistanceKind: 'Pull cord' };
    const device = await startSpeakingDevice({ shift, alerts: [alert] });

    await advanceTime(SPEECH_DELAY_MS);

    expect(device.speakText).toHaveBeenCalledWith('Urgente – Room 1 – Tirador', 'es');
  });

  it('stop at sign-out', async () => {
    const device = await startSpeakingDevice({ alerts: [urgentAlert, lowAlert] });
    await advanceTime(SPEECH_DELAY_MS);

    await endShift(device.services);
    await advanceTime(20_000);

    expect(device.getSpokenTexts()).toEqual(['Urgent – Room 1 – Fall']);
  });
});
