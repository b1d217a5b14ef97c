import { screen } from '@testing-library/react-native';

import { buildAlert } from '../../../../tests/support/builders';
import { pressButton, renderApp } from '../../../../tests/support/renderApp';

it('shows "All clear" when online with no alerts', async () => {
  await renderApp();

  expect(screen.getByText('All clear')).toBeVisible();
});

it('removes "All clear" when the connection is lost', async () => {
  const { disconnectServer } = await renderApp();

  await disconnectServer();

  expect(screen.queryByText('All clear')).toBeNull();
});

it('names the winner of an accept conflict', async () => {
  const { server } = await renderApp({ alerts: [buildAlert()] });
  server.handlers.acceptAlert = () => ({
    ok: false,
    reason: 'alreadyAccepted',
    acceptedBy: 'Tom Reyes',
  });

  await pressButton('Accept Room 12 bathroom');

  expect(screen.getByText('Already accepted by Tom Reyes')).toBeVisible();
});
