import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildAlert, NOW } from '../../../../tests/support/builders';
import {
  advanceAppTime,
  createPendingPromise,
  pressButton,
  renderApp,
} from '../../../../tests/support/renderApp';
import { AlertRowSummary } from './AlertRowSummary';

// Each render of a row renders its summary once, so this spy counts row renders.
jest.mock('./AlertRowSummary', () => ({
  AlertRowSummary: jest.fn(jest.requireActual('./AlertRowSummary').AlertRowSummary),
}));

const ACCEPT_BUTTON = 'Accept Room 12 bathroom';

async function swipeRow(translationX: number) {
  fireGestureHandler(getByGestureTestId('swipe-to-accept'), [
    { state: State.BEGAN, translationX: 0 },
    { state: State.ACTIVE, translationX: 20 },
    { translationX },
    { state: State.END, translationX },
  ]);
  await advanceAppTime();
}

describe('accepting', () => {
  it('accepts by tap', async () => {
    const { server } = await renderApp({ alerts: [buildAlert()] });

    await pressButton(ACCEPT_BUTTON);

    expect(server.getRequests('acceptAlert')).toEqual([{ alertId: 'alert-1' }]);
  });

  it('accepts by a swipe past the threshold', async () => {
    const { server } = await renderApp({ alerts: [buildAlert()] });

    await swipeRow(150);

    expect(server.getRequests('acceptAlert')).toEqual([{ alertId: 'alert-1' }]);
  });

  it('ignores a swipe that ends before the threshold', async () => {
    const { server } = await renderApp({ alerts: [buildAlert()] });

    await swipeRow(60);

    expect(server.getRequests('acceptAlert')).toEqual([]);
  });

  it('plays a haptic at the swipe threshold and for the outcome', async () => {
    const { phone } = await renderApp({ alerts: [buildAlert()] });

    await swipeRow(150);

    expect(phone.getState().haptics).toEqual(['threshold', 'success']);
  });

  it('accepts by the screen reader action', async () => {
    const { server } = await renderApp({ alerts: [buildAlert()] });

    fireEvent(screen.getByRole('button', { name: /^Urgent,/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'accept' },
    });
    await advanceAppTime();

    expect(server.getRequests('acceptAlert')).toHaveLength(1);
  });

  it('stays new until the listener reports the acceptance', async () => {
    await renderApp({ alerts: [buildAlert()] });

    await pressButton(ACCEPT_BUTTON);

    expect(screen.getByRole('button', { name: /Fall, New,/ })).toBeVisible();
  });

  it('names the winner of a conflict', async () => {
    const { server } = await renderApp({ alerts: [buildAlert()] });
    server.handlers.acceptAlert = () => ({
      ok: false,
      reason: 'alreadyAccepted',
      acceptedBy: 'Tom Reyes',
    });

    await pressButton(ACCEPT_BUTTON);

    expect(screen.getByText('Already accepted by Tom Reyes')).toBeVisible();
  });

  it('says that it could not confirm an unanswered request', async () => {
    const { updateServer } = await renderApp({ alerts: [buildAlert()] });
    await updateServer({ isReachable: false });

    await pressButton(ACCEPT_BUTTON);

    expect(screen.getByText(/Couldn’t confirm/)).toBeVisible();
  });

  it('does not replay a failed request after a reconnect', async () => {
    const { server, updateServer } = await renderApp({ alerts: [buildAlert()] });
    await updateServer({ isReachable: false });
    await pressButton(ACCEPT_BUTTON);
    await advanceAppTime(15_000);

    await updateServer({ isReachable: true });
    await advanceAppTime(30_000);

    expect(server.getRequests('acceptAlert')).toHaveLength(1);
  });
});

describe('recycling', () => {
  it('does not pass a pending state to the alert that replaces the row', async () => {
    const { server, updateServer } = await renderApp({ alerts: [buildAlert()] });
    server.handlers.acceptAlert = createPendingPromise;
    await pressButton(ACCEPT_BUTTON);

    await updateServer({ alerts: [buildAlert({ id: 'alert-2', locationName: 'Room 7' })] });

    expect(screen.getByRole('button', { name: 'Accept Room 7' })).toBeEnabled();
  });

  it('applies a press to the alert that it started on when the list reorders', async () => {
    const { server, updateServer } = await renderApp({ alerts: [buildAlert()] });
    const pressedButton = screen.getByRole('button', { name: ACCEPT_BUTTON });
    await updateServer({
      alerts: [buildAlert({ id: 'alert-2', createdAt: NOW - 1 }), buildAlert()],
    });

    fireEvent.press(pressedButton);
    await advanceAppTime();

    expect(server.getRequests('acceptAlert')).toEqual([{ alertId: 'alert-1' }]);
  });
});

describe('with 200 open alerts', () => {
  const alerts = Array.from({ length: 200 }, (_, index) =>
    buildAlert({ id: `alert-${index}`, createdAt: NOW - 200 + index }),
  );

  it('renders no row for timer ticks and heartbeats', async () => {
    await renderApp({ alerts });
    jest.mocked(AlertRowSummary).mockClear();

    await advanceAppTime(12_000);

    expect(screen.getAllByText('0:12').length).toBeGreaterThan(0);
    expect(AlertRowSummary).not.toHaveBeenCalled();
  });

  it('renders one row for one changed alert', async () => {
    const { updateServer } = await renderApp({ alerts });
    jest.mocked(AlertRowSummary).mockClear();

    await updateServer({ alerts: [{ ...alerts[0], occurrenceCount: 2 }, ...alerts.slice(1)] });

    expect(AlertRowSummary).toHaveBeenCalledTimes(1);
  });
});
