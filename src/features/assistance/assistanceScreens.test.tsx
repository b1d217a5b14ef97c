import { fireEvent, screen } from '@testing-library/react-native';

import type { AssistanceRequest } from '../../../domain/schemas/assistanceRequest';
import type { Shift } from '../../../domain/schemas/shift';
import {
  buildAcceptedAlert,
  buildAlert,
  buildAlertEvent,
  buildColleagueShift,
  buildShift,
  NOW,
  ZONE_A,
  ZONE_B,
} from '../../../tests/support/builders';
import {
  createPendingPromise,
  pressButton,
  pressControl,
  renderApp,
} from '../../../tests/support/renderApp';
import type { TestDeviceOptions } from '../../../tests/support/testDevice';

const REQUEST: AssistanceRequest = {
  id: 'request-1',
  siteId: 'site-1',
  alertId: null,
  assistanceAlertId: 'alert-2',
  fromShiftId: 'shift-1',
  zoneId: ZONE_A.id,
  note: 'Please bring the hoist.',
  createdAt: NOW,
  responders: [],
  responderDetails: [],
};

const ANSWERED_REQUEST: AssistanceRequest = {
  ...REQUEST,
  responders: ['shift-2'],
  responderDetails: [
    { shiftId: 'shift-2', displayName: 'Tom Reyes', role: 'carer', joinedAt: NOW },
  ],
};

function buildAssistanceFields(sender: Shift) {
  return {
    id: 'alert-2',
    source: 'assistance',
    assistanceRequestId: REQUEST.id,
    senderShiftId: sender.id,
    senderName: sender.displayName,
  } as const;
}

async function renderSentRequest() {
  const alert = buildAlert(buildAssistanceFields(buildShift()));
  const app = await renderApp({ alerts: [alert], assistanceRequests: [REQUEST] });
  app.server.handlers.requestAssistance = () => ({
    ok: true,
    requestId: REQUEST.id,
    alertId: alert.id,
  });
  await pressButton('Help');
  await pressButton('Send request');
  return { ...app, alert };
}

describe('form', () => {
  async function renderWithoutReply(options?: TestDeviceOptions) {
    const app = await renderApp(options);
    app.server.handlers.requestAssistance = createPendingPromise;
    return app;
  }

  it('links a request to its source alert', async () => {
    const { server } = await renderWithoutReply({ alerts: [buildAcceptedAlert(buildShift())] });
    await pressButton(/^You are responding/);
    await pressButton('Request assistance');
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Hoist');

    await pressButton('Send request');

    expect(server.getRequests('requestAssistance')).toEqual([
      { alertId: 'alert-1', note: 'Hoist' },
    ]);
  });

  it('preselects the first zone for a general request', async () => {
    const { server } = await renderWithoutReply();
    await pressButton('Help');

    await pressButton('Send request');

    expect(server.getRequests('requestAssistance')).toMatchObject([{ zoneId: ZONE_A.id }]);
  });

  it('sends the chosen zone and location', async () => {
    const { server } = await renderWithoutReply({
      shift: buildShift({ zoneIds: [ZONE_A.id, ZONE_B.id] }),
      locations: [{ id: 'terrace', zoneId: ZONE_B.id, name: 'Terrace' }],
    });
    await pressButton('Help');
    await pressControl('radio', 'Garden');
    await pressButton(/Where are you/);
    await pressControl('radio', 'Terrace');

    await pressButton('Send request');

    expect(server.getRequests('requestAssistance')).toMatchObject([
      { zoneId: ZONE_B.id, locationId: 'terrace' },
    ]);
  });

  it('cannot send while offline', async () => {
    const { disconnectServer } = await renderWithoutReply();
    await pressButton('Help');

    await disconnectServer();

    expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
  });

  it('names another way to call for help while offline', async () => {
    const { disconnectServer } = await renderWithoutReply();
    await pressButton('Help');

    await disconnectServer();

    expect(screen.getByText(/Use a call button or pull cord/)).toBeVisible();
  });
});

describe('sender', () => {
  it('waits until a colleague accepts', async () => {
    await renderSentRequest();

    expect(screen.getByText('Waiting for a colleague')).toBeVisible();
  });

  it('does not count a board as a colleague reached', async () => {
    const { updateServer, alert } = await renderSentRequest();
    const delivery = buildAlertEvent({ alertId: alert.id, type: 'delivered' });

    await updateServer({ events: [delivery, { ...delivery, id: 'event-2', shiftId: 'shift-2' }] });

    expect(screen.getByText(/reached 1 colleague$/)).toBeVisible();
  });

  it('lists each responder', async () => {
    const { updateServer } = await renderSentRequest();

    await updateServer({
      alerts: [buildAcceptedAlert(buildColleagueShift(), buildAssistanceFields(buildShift()))],
      assistanceRequests: [ANSWERED_REQUEST],
    });

    expect(screen.getByText('Help is on the way')).toBeVisible();
    expect(screen.getByText('Tom Reyes')).toBeVisible();
  });

  it('cancels by resolving the assistance alert', async () => {
    const { server } = await renderSentRequest();

    await pressButton('I no longer need help');

    expect(server.getRequests('resolveAlert')).toEqual([{ alertId: 'alert-2' }]);
  });

  it('confirms a cancelled request', async () => {
    const { updateServer, alert } = await renderSentRequest();

    await updateServer({
      alerts: [{ ...alert, state: 'resolved', resolutionReason: 'cancelled' }],
    });

    expect(screen.getByText('Request cancelled')).toBeVisible();
  });

  it('shows nobody as still responding to a cancelled request', async () => {
    const { updateServer, alert } = await renderSentRequest();

    await updateServer({
      alerts: [{ ...alert, state: 'resolved', resolutionReason: 'cancelled' }],
      assistanceRequests: [ANSWERED_REQUEST],
    });

    expect(screen.getByRole('heading', { name: 'Responded' })).toBeVisible();
  });
});

describe('recipient', () => {
  async function renderAcceptedRequest() {
    const sender = buildColleagueShift();
    const fields = { ...buildAssistanceFields(sender), sourceAlertId: 'alert-1' };
    const alerts = [
      buildAcceptedAlert(sender),
      buildAcceptedAlert(buildColleagueShift({ id: 'shift-3' }), fields),
    ];
    const app = await renderApp({ alerts, assistanceRequests: [REQUEST] });
    await pressButton(/Tom Reyes needs help/);
    return app;
  }

  it('reads the note', async () => {
    await renderAcceptedRequest();

    expect(screen.getByText('Please bring the hoist.')).toBeVisible();
  });

  it('joins a request that a colleague has accepted', async () => {
    const { server } = await renderAcceptedRequest();

    await pressButton('I’m coming too');

    expect(server.getRequests('joinAssistance')).toEqual([{ requestId: REQUEST.id }]);
  });

  it('opens the source alert', async () => {
    await renderAcceptedRequest();

    await pressButton(/Original alert/);

    expect(screen.getByText('Fall · Pull cord · Maple Wing')).toBeVisible();
  });
});
