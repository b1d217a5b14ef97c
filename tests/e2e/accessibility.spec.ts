import type { Page } from '@playwright/test';

import { findAccessibilityFaults } from '../support/accessibility';
import {
  expect,
  getButton,
  getVisibleText,
  openAlertDetail,
  openTab,
  test,
} from '../support/browser';
import { ingestAlert } from '../support/emulator';

// One state of each screen. `npm run screenshots` checks every state, theme and size.

async function expectAccessibleScreen(page: Page, identifyingText: string | RegExp) {
  await expect(getVisibleText(page, identifyingText).first()).toBeVisible();
  // Polled, because text has a low contrast while a dialog fades in.
  await expect
    .poll(() => findAccessibilityFaults(page), { message: String(identifyingText) })
    .toEqual([]);
}

test('the screens before a shift have no accessibility fault', async ({
  openApp,
  openHandheld,
}) => {
  await expectAccessibleScreen(await openApp(), 'Set up this device');

  const { page } = await openHandheld();
  await expectAccessibleScreen(page, 'Maple Wing');
  await getButton(page, /Change zones/).click();
  await expectAccessibleScreen(page, 'Where are you working?');
});

test('the screens of a shift have no accessibility fault', async ({ site, startShift }) => {
  const { page } = await startShift({ staff: { role: 'lead' } });
  await ingestAlert(site);
  await expectAccessibleScreen(page, 'Accept');
  await getButton(page, 'Accept Room 12 bathroom').click();
  await openAlertDetail(page);
  await expectAccessibleScreen(page, 'Release');
  await getButton(page, 'Resolve').click();
  await expectAccessibleScreen(page, 'Resolve this alert?');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Help').click();
  await expectAccessibleScreen(page, 'General');
  await getButton(page, 'Send request').click();
  await expectAccessibleScreen(page, 'Waiting for a colleague');
  await getButton(page, 'Back').click();
  await getButton(page, 'Do not disturb').click();
  await expectAccessibleScreen(page, 'How long is your break?');
  await getButton(page, 'Back').click();

  await openTab(page, 'Team');
  await expectAccessibleScreen(page, 'Lead · you');
  await openTab(page, 'History');
  await expectAccessibleScreen(page, '90% within');
  await openTab(page, 'Settings');
  await expectAccessibleScreen(page, 'Spoken alerts');
  await getButton(page, /Device check/).click();
  await expectAccessibleScreen(page, 'Ready for your shift');
});

test('the screens of a display have no accessibility fault', async ({ site, openBoard }) => {
  await ingestAlert(site);
  const board = await openBoard();
  await expectAccessibleScreen(board, 'Room 12 bathroom');
  await getButton(board, 'Board settings').click();
  await expectAccessibleScreen(board, 'Whole site');
});
