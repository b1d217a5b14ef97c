import {
  expect,
  getAlertTiles,
  getVisibleText,
  signInColleague,
  test,
  updateSite,
} from '../../support/browser';
import { ingestAlert } from '../../support/emulator';

test('Check 12: the board shows an alert within 2 s and the leaderboard within 60 s', async ({
  site,
  openBoard,
}) => {
  await updateSite(site, { leaderboardEnabled: true });
  const colleague = await signInColleague(site);
  const earlierAlert = await ingestAlert(site);
  await colleague.acceptAlert({ alertId: earlierAlert.id });
  await colleague.resolveAlert({ alertId: earlierAlert.id });
  const board = await openBoard();
  await expect(getVisibleText(board, 'All clear')).toBeVisible();

  await ingestAlert(site);

  await expect(getAlertTiles(board)).toContainText('Room 12 bathroom', { timeout: 2_000 });
  await expect(board.getByTestId('leaderboard')).toContainText('Tom Reyes', { timeout: 60_000 });
  await expect(getAlertTiles(board)).toBeInViewport();
});
