import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Modal, Platform } from 'react-native';

import type { Alert } from '../../../../domain/schemas/alert';
import {
  buildAcceptedAlert,
  buildAlert,
  buildAlertEvent,
  buildColleagueShift,
  buildResolvedAlert,
  buildShift,
  NOW,
} from '../../../../tests/support/builders';
import {
  advanceAppTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../tests/support/renderApp';
import type { TestDeviceOptions } from '../../../../tests/support/testDevice';

const ownAlert = buildAcceptedAlert(buildShift());

async function renderDetail(alert: Alert, options: TestDeviceOptions = {}) {
  const app = await renderApp({ alerts: [alert], ...options });
  act(() => app.phone.respondToNotification({ action: 'open', alertId: alert.id }));
  await advanceAppTime();
  return app;
}

function getActionNames() {
  return ['Accept', 'Resolve', 'Release'].filter((name) => screen.queryByRole('button', { name }));
}

describe('actions', () => {
  it.each([
    ['a new alert', buildAlert(), ['Accept']],
    [
      'an escalated alert',
      buildAlert({ state: 'escalated', escalationLevel: 1 }),
      ['Accept', 'Resolve'],
    ],
    ['an alert accepted by the user', ownAlert, ['Resolve', 'Release']],
    ['an alert accepted by a colleague', buildAcceptedAlert(buildColleagueShift()), []],
  ])('offers a carer the allowed actions on %s', async (_, alert, expectedNames) => {
    await renderDetail(alert);

    expect(getActionNames()).toEqual(expectedNames);
  });

  it('offers a lead Resolve and Release on an alert accepted by a colleague', async () => {
    await renderDetail(buildAcceptedAlert(buildColleagueShift()), {
      shift: buildShift({ role: 'lead' }),
    });

    expect(getActionNames()).toEqual(['Resolve', 'Release']);
  });

  it('releases the alert', async () => {
    const { server } = await renderDetail(ownAlert);

    await pressButton('Release');

    expect(server.getRequests('releaseAlert')).toEqual([{ alertId: 'alert-1' }]);
  });

  it('disables every action while offline', async () => {
    const { disconnectServer } = await renderDetail(ownAlert);

    await disconnectServer();

    for (const name of ['Resolve', 'Release', 'Request assistance']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });
});

describe('figures', () => {
  it('counts down to the next escalation', async () => {
    await renderDetail(buildAlert());

    await advanceAppTime(15_000);

    expect(screen.getByText('0:45')).toBeVisible();
  });

  it('shows both times and the notes of a resolved alert', async () => {
    await renderDetail(
      buildResolvedAlert(buildShift(), { responseTimeSec: 90, notes: 'No injury.' }),
    );

    expect(screen.getByText('90 s')).toBeVisible();
    expect(screen.getByText('4:00')).toBeVisible();
    expect(screen.getByText('No injury.')).toBeVisible();
  });

  it('shows no response time for a reset alert', async () => {
    await renderDetail(
      buildAlert({ state: 'resolved', resolutionReason: 'reset', resolveTimeSec: 20 }),
    );

    expect(screen.getByText('Reset at the call point')).toBeVisible();
    expect(screen.getByText('–')).toBeVisible();
  });
});

describe('timeline', () => {
  it('counts each device once in one delivery entry', async () => {
    const events = [
      buildAlertEvent({ id: '1', type: 'delivered', deviceId: 'device-1', actorName: 'Maya' }),
      buildAlertEvent({ id: '2', type: 'delivered', deviceId: 'device-2', actorName: 'Tom' }),
      buildAlertEvent({ id: '3', type: 'delivered', deviceId: 'device-1', actorName: 'Maya' }),
    ];

    await renderDetail(buildAlert(), { events });

    expect(screen.getByText('Delivered to 2 devices')).toBeVisible();
  });

  it('shows occurredAt when it is more than 30 s before createdAt', async () => {
    await renderDetail(buildAlert({ occurredAt: NOW - 31_000 }), { events: [buildAlertEvent()] });

    expect(screen.getByText('At the call point at 09:59:29')).toBeVisible();
  });

  it('omits occurredAt when it is 30 s before createdAt', async () => {
    await renderDetail(buildAlert({ occurredAt: NOW - 30_000 }), { events: [buildAlertEvent()] });

    expect(screen.getByText('Cord pulled')).toBeVisible();
    expect(screen.queryByText(/At the call point/)).toBeNull();
  });
});

describe('resolve dialog', () => {
  async function renderDialog(notes: string) {
    const app = await renderDetail(ownAlert);
    await pressButton('Resolve');
    fireEvent.changeText(getNotesField(), notes);
    return app;
  }

  function getNotesField() {
    return screen.getByLabelText('Notes (optional)');
  }

  function getConfirmButton() {
    return screen.getAllByRole('button', { name: 'Resolve' }).at(-1)!;
  }

  async function confirmResolve() {
    fireEvent.press(getConfirmButton());
    await advanceAppTime();
  }

  it('sends typed text and tapped phrases as one note', async () => {
    const { server } = await renderDialog('No injury');
    await pressControl('checkbox', 'Nurse informed');

    await confirmResolve();

    expect(server.getRequests('resolveAlert')).toEqual([
      { alertId: 'alert-1', notes: 'No injury. Nurse informed.' },
    ]);
  });

  it('moves up by the height of the keyboard', async () => {
    await renderDialog('No injury');
    const frame = screen
      .UNSAFE_getByType(Modal)
      .findByType(KeyboardAvoidingView)
      .findByType('View');
    fireEvent(frame, 'layout', {
      nativeEvent: { layout: { y: 0, height: 844 } },
      persist: jest.fn(),
    });

    act(() => {
      DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
        endCoordinates: { screenY: 508, height: 336 },
      });
    });
    await advanceAppTime();

    expect(frame).toHaveStyle({ paddingBottom: 336 });
  });

  it('closes on the back button and leaves the alert open', async () => {
    await renderDialog('No injury');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByText('Resolve this alert?')).toBeNull();
    expect(getActionNames()).toEqual(['Resolve', 'Release']);
  });

  it('removes a phrase on a second tap and keeps the typed text', async () => {
    await renderDialog('Fell. Nurse informed. No injury.');

    await pressControl('checkbox', 'Nurse informed');

    expect(getNotesField()).toHaveDisplayValue('Fell. No injury.');
  });

  it('blocks a note over 500 characters and says by how much', async () => {
    await renderDialog('x'.repeat(503));

    expect(screen.getByText('3 characters too long')).toBeVisible();
    expect(getConfirmButton()).toBeDisabled();
  });

  it('keeps the note after a failed request', async () => {
    const { updateServer } = await renderDialog('No injury');
    await updateServer({ isReachable: false });

    await confirmResolve();

    expect(screen.getByText(/Couldn’t confirm/)).toBeVisible();
    expect(getNotesField()).toHaveDisplayValue('No injury');
  });

  it('keeps the note while offline', async () => {
    const { disconnectServer } = await renderDialog('No injury');

    await disconnectServer();

    expect(getNotesField()).toHaveDisplayValue('No injury');
  });

  it('keeps the note after the dialog is closed and reopened', async () => {
    await renderDialog('No injury');

    await pressButton('Cancel');
    await pressButton('Resolve');

    expect(getNotesField()).toHaveDisplayValue('No injury');
  });

  it('shows the unsaved note when someone else resolves the alert first', async () => {
    const { updateServer } = await renderDialog('No injury');

    await updateServer({ alerts: [buildResolvedAlert(buildColleagueShift())] });

    expect(screen.getByText('Your note was not saved')).toBeVisible();
    expect(screen.getByText('No injury')).toBeVisible();
  });
});
