import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildDevice, buildShift, NOW } from '../../../tests/support/builders';
import { buildCustomToken } from '../../../tests/support/fakeBackend';
import {
  advanceAppTime,
  createPendingPromise,
  pressButton,
  renderApp,
} from '../../../tests/support/renderApp';

const LOCKED_RESPONSE = {
  ok: false,
  reason: 'pinEntryLocked',
  unlockAt: NOW + 300_000,
  lockDurationMs: 300_000,
} as const;

async function typePin(pin: string) {
  for (const digit of pin) {
    await pressButton(digit);
  }
}

async function submitPin(pin = '1234') {
  await typePin(pin);
  await pressButton('Start shift');
}

describe('typing', () => {
  it('starts with four dots', async () => {
    await renderApp({ shift: null });

    expect(screen.getAllByTestId('pin-dot')).toHaveLength(4);
  });

  it('cannot submit three digits', async () => {
    await renderApp({ shift: null });

    await typePin('123');

    expect(screen.getByRole('button', { name: 'Start shift' })).toBeDisabled();
  });

  it('grows to at most eight dots', async () => {
    await renderApp({ shift: null });

    await typePin('123456789');

    expect(screen.getAllByTestId('pin-dot')).toHaveLength(8);
  });

  it('deletes the last digit', async () => {
    await renderApp({ shift: null });
    await typePin('12');

    await pressButton('Delete last digit');

    expect(screen.getByLabelText('1 digit entered')).toBeVisible();
  });
});

describe('submitting', () => {
  it('keeps a leading zero', async () => {
    const { server } = await renderApp({ shift: null });
    server.handlers.signInWithPin = createPendingPromise;

    await submitPin('0123');

    expect(server.getRequests('signInWithPin')).toMatchObject([{ pin: '0123' }]);
  });

  it('disables the keypad while checking', async () => {
    const { server } = await renderApp({ shift: null });
    server.handlers.signInWithPin = createPendingPromise;

    await submitPin();

    expect(screen.getByRole('button', { name: '5' })).toBeDisabled();
  });

  it('opens the Alert List for a correct PIN', async () => {
    const shift = buildShift();
    const { server } = await renderApp({ shift: null, otherShifts: [shift] });
    const customToken = buildCustomToken(buildDevice(), shift);
    server.handlers.signInWithPin = () => ({ ok: true, customToken, shiftId: shift.id, shift });

    await submitPin();

    expect(screen.getByText('All clear')).toBeVisible();
  });

  it('shows the remaining tries after a wrong PIN', async () => {
    const { server } = await renderApp({ shift: null });
    server.handlers.signInWithPin = () => ({ ok: false, reason: 'invalidPin', remainingTries: 1 });

    await submitPin();

    expect(screen.getByText('Wrong PIN. 1 try left.')).toBeVisible();
  });

  it('refers a duplicate PIN to the administrator', async () => {
    const { server } = await renderApp({ shift: null });
    server.handlers.signInWithPin = () => ({ ok: false, reason: 'duplicatePin' });

    await submitPin();

    expect(screen.getByText(/same PIN. Please see your administrator/)).toBeVisible();
  });

  it('shows and announces an unreachable server', async () => {
    await renderApp({ shift: null, isReachable: false });

    await submitPin();

    expect(screen.getByText("Can't reach server")).toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      "Can't reach server",
    );
  });
});

describe('lockout', () => {
  it('disables the keypad and counts down', async () => {
    const { server } = await renderApp({ shift: null });
    server.handlers.signInWithPin = () => LOCKED_RESPONSE;
    await submitPin();

    await advanceAppTime(60_000);

    expect(screen.getByText('Try again in 4:00')).toBeVisible();
    expect(screen.getByRole('button', { name: '5' })).toBeDisabled();
  });

  it('enables the keypad after five minutes', async () => {
    const { server } = await renderApp({ shift: null });
    server.handlers.signInWithPin = () => LOCKED_RESPONSE;
    await submitPin();

    await advanceAppTime(301_000);

    expect(screen.getByRole('button', { name: '5' })).toBeEnabled();
  });
});

it('says that the user signed in elsewhere', async () => {
  const { updateServer } = await renderApp();

  await updateServer({ shifts: [buildShift({ endedAt: NOW, endReason: 'signedInElsewhere' })] });

  expect(screen.getByText(/You signed in on another device/)).toBeVisible();
});

it('opens the Zone Picker from the zone button', async () => {
  await renderApp({ shift: null });

  await pressButton('Change zones: Maple Wing');

  expect(screen.getByRole('checkbox', { name: /Maple Wing/ })).toBeChecked();
});
