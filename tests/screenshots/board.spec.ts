import type { Page } from '@playwright/test';

import { themeNameSchema } from '../../domain/schemas/fields';
import { expect, getButton, signInColleague, test, updateSite } from '../support/browser';
import { expireDeadline, type TestSite } from '../support/emulator';
import {
  applySiteSettings,
  captureState,
  setFormFactor,
  waitForText,
  waitUntilFlashEnds,
} from './capture';
import {
  LONG_LOCATION_NAME,
  raiseAlert,
  SAMPLE_CALLS,
  writeHistory,
  writeWaitingAlerts,
} from './sampleData';

async function raiseBoardAlerts(site: TestSite, alertCount: number) {
  const colleague = await signInColleague(site, { zoneIds: [site.zoneA.id, site.zoneB.id] });
  if (alertCount >= 1) {
    await expireDeadline((await raiseAlert(site, 66, SAMPLE_CALLS.fall)).alertId);
  }
  if (alertCount >= 4) {
    await colleague.acceptAlert(
      await raiseAlert(site, 118, { ...SAMPLE_CALLS.door, zoneId: site.zoneB.id }),
    );
    await raiseAlert(site, 12, SAMPLE_CALLS.toileting);
    await raiseAlert(site, 35, SAMPLE_CALLS.drink);
  }
  await writeWaitingAlerts(site, 4, alertCount);
}

async function waitForBoard(board: Page) {
  await setFormFactor(board, '1080p');
  await waitForText(board, 'Live');
  await board.mouse.click(1, 1);
  await getButton(board, 'Turn on sound').waitFor({ state: 'hidden' });
  await waitUntilFlashEnds(board);
}

/** Playwright's locators count as a user gesture, which would unblock sound. */
async function waitForTextWithoutGesture(board: Page, text: string) {
  const session = await board.context().newCDPSession(board);
  const expression = 'document.body.textContent';
  await expect
    .poll(async () => (await session.send('Runtime.evaluate', { expression })).result.value)
    .toContain(text);
}

for (const alertCount of [0, 1, 4, 12, 40]) {
  test(`Alert Board with ${alertCount} alerts`, async ({ site, openBoard }) => {
    await raiseBoardAlerts(site, alertCount);
    const board = await openBoard({ zoneIds: [site.zoneA.id, site.zoneB.id] });
    await waitForBoard(board);
    const name = `${String(alertCount).padStart(2, '0')}-alerts`;

    for (const formFactor of ['4k', 'portraitBoard'] as const) {
      await setFormFactor(board, formFactor);
      await captureState(board, name, `board-${formFactor}`);
    }
    for (const theme of themeNameSchema.options) {
      await applySiteSettings(board, site, { theme });
      for (const formFactor of ['720p', '1080p'] as const) {
        await setFormFactor(board, formFactor);
        await captureState(board, `${name}-${theme}`, `board-${formFactor}`);
      }
    }
  });
}

test('Alert Board leaderboard and outage', async ({ site, openBoard, firestoreProxy }) => {
  await raiseBoardAlerts(site, 4);
  await writeHistory(site);
  await updateSite(site, { leaderboardEnabled: true, theme: 'dark' });
  const board = await openBoard({
    zoneIds: [site.zoneA.id, site.zoneB.id],
    firestorePort: firestoreProxy.port,
  });
  await waitForBoard(board);
  await waitForText(board, 'Leaderboard');
  await captureState(board, 'leaderboard-dark', 'board');
  for (const language of ['es', 'fr', 'en']) {
    await applySiteSettings(board, site, { theme: 'light', language });
    await captureState(board, `leaderboard-${language}`, 'board');
  }

  firestoreProxy.dropTraffic();
  await waitForText(board, /^Disconnected/);
  await captureState(board, 'disconnected', 'board');

  await board.evaluate(() => localStorage.removeItem('beckon.alerts'));
  await board.reload();
  await waitForText(board, 'Connecting…');
  await captureState(board, 'connecting', 'board');
});

test('Alert Board notices and Board Setup', async ({ site, openBoard }) => {
  await updateSite(site, { leaderboardEnabled: true });
  const board = await openBoard({ contextOptions: { reducedMotion: 'reduce' } });
  await waitForTextWithoutGesture(board, 'Turn on sound');
  await board.screenshot({ path: 'screenshots/board/sound-blocked.png' });

  await waitForBoard(board);
  await waitForText(board, 'Leaderboard');
  await captureState(board, 'uncovered-leaderboard-empty', 'board');
  await raiseAlert(site, 0, { ...SAMPLE_CALLS.fall, locationName: LONG_LOCATION_NAME });
  await writeWaitingAlerts(site, 0, 3);
  await captureState(board, 'flash', 'board');

  await setFormFactor(board, '720p');
  await getButton(board, 'Board settings').click();
  await captureState(board, 'setup-selected', 'board');
  await board.getByRole('checkbox', { name: 'Whole site' }).press('Enter');
  await captureState(board, 'setup-whole-site', 'board');
});
