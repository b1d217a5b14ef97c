import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAlert,
  buildResolvedAlert,
  buildShift,
  NOW,
  ZONE_A,
} from '../../../tests/support/builders';
import {
  advanceAppTime,
  createPendingPromise,
  pressButton,
  pressControl,
  renderApp,
} from '../../../tests/support/renderApp';

const resolvedAlert = buildResolvedAlert(buildShift(), {
  responseTimeSec: 90,
  notes: 'No injury.',
});
const SUMMARY = {
  alertCount: 60,
  medianResponseSec: 41,
  p90ResponseSec: 130,
  medianResolveSec: 372,
  escalatedCount: 7,
  unacceptedCount: 3,
  buckets: [{ startAt: NOW, alertCount: 59 }],
};

function openHistory() {
  return pressControl('tab', 'History');
}

async function renderAsLead() {
  const app = await renderApp({ shift: buildShift({ role: 'lead' }) });
  app.server.handlers.getResponseSummary = () => ({ ok: true, ...SUMMARY });
  return app;
}

describe('list', () => {
  it('shows the loading view until the first page arrives', async () => {
    const { server } = await renderApp();
    server.backend.database.getHistoryPage = createPendingPromise;

    await openHistory();

    expect(screen.getByText('Loading…')).toBeVisible();
  });

  it('explains an empty period', async () => {
    await renderApp();

    await openHistory();

    expect(screen.getByText('Nothing resolved yet')).toBeVisible();
  });

  it('shows the time, kind, resolver and response time in a row', async () => {
    await renderApp({ alerts: [resolvedAlert] });

    await openHistory();

    expect(screen.getByText('09:59 · Fall · Maya Okafor')).toBeVisible();
    expect(screen.getByText('1:30')).toBeVisible();
  });

  it('shows a dash for an alert that nobody accepted', async () => {
    await renderApp({ alerts: [buildAlert({ state: 'resolved', resolutionReason: 'reset' })] });

    await openHistory();

    expect(screen.getByText('–')).toBeVisible();
  });

  it('opens the detail with its notes', async () => {
    await renderApp({ alerts: [resolvedAlert] });
    await openHistory();

    await pressButton(/Room 12 bathroom/);

    expect(screen.getByText('No injury.')).toBeVisible();
  });

  it('includes an alert that was resolved while another tab was open', async () => {
    const { updateServer } = await renderApp();
    await openHistory();
    await pressControl('tab', 'Alerts');
    await updateServer({ alerts: [resolvedAlert] });

    await openHistory();

    expect(screen.getByText('Room 12 bathroom')).toBeVisible();
  });

  it('queries the zones of a carer from Monday for this week', async () => {
    const { server } = await renderApp();
    const getHistoryPage = jest.spyOn(server.backend.database, 'getHistoryPage');
    await openHistory();

    await pressControl('radio', 'This week');

    expect(getHistoryPage.mock.lastCall).toMatchObject([
      { zoneIds: [ZONE_A.id], startAt: Date.UTC(2027, 0, 4) },
    ]);
  });

  it('loads the next page at the end of the list', async () => {
    const { server } = await renderApp();
    const olderAlert = { ...resolvedAlert, id: 'alert-2', locationName: 'Room 7' };
    server.backend.database.getHistoryPage = async ({ cursor }) =>
      cursor
        ? { alerts: [olderAlert], nextCursor: null }
        : { alerts: [resolvedAlert], nextCursor: resolvedAlert };
    await openHistory();

    fireEvent(screen.getByText('Room 12 bathroom'), 'endReached');
    await advanceAppTime();

    expect(screen.getByText('Room 7')).toBeVisible();
  });

  it('offers a retry after a failed read', async () => {
    const { server } = await renderApp();
    server.backend.database.getHistoryPage = () => Promise.reject(new Error('Query failed'));
    await openHistory();

    await advanceAppTime(5_000);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeVisible();
  });

  it('says that it will load after a reconnect', async () => {
    const { disconnectServer } = await renderApp();
    await disconnectServer();

    await openHistory();

    expect(screen.getByText('It will load when you are back online.')).toBeVisible();
  });
});

describe('lead', () => {
  it('queries the whole site', async () => {
    const { server } = await renderAsLead();
    const getHistoryPage = jest.spyOn(server.backend.database, 'getHistoryPage');

    await openHistory();

    expect(getHistoryPage.mock.lastCall).toMatchObject([{ zoneIds: null }]);
  });

  it('sees every figure of the summary', async () => {
    await renderAsLead();

    await openHistory();

    for (const figure of ['60', '0:41', '2:10', '6:12', '7', '3']) {
      expect(screen.getByText(figure)).toBeVisible();
    }
  });

  it('gets the chart as text for a screen reader', async () => {
    await renderAsLead();

    await openHistory();

    expect(screen.getByLabelText('Alerts by hour, 10: 59')).toBeVisible();
  });

  it('shares the CSV export', async () => {
    const { server, phone } = await renderAsLead();
    server.handlers.exportAlertsCsv = () => ({ ok: true, csv: 'Time,Zone' });
    await openHistory();

    await pressButton('Export as a spreadsheet');

    expect(phone.getState().sharedFile).toEqual({
      fileName: 'beckon-today-2027-01-06.csv',
      csv: 'Time,Zone',
    });
  });
});

it('offers a carer neither the summary nor the export', async () => {
  const { server } = await renderApp();

  await openHistory();

  expect(server.getRequests('getResponseSummary')).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Export as a spreadsheet' })).toBeNull();
});
