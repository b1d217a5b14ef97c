import { expect, type Locator, type Page } from '@playwright/test';

/** Exceeds the app's longest backoff (30 s) plus one connection attempt (15 s). */
export const CONNECTION_TIMEOUT_MS = 60_000;

/** Matches the whole accessible name, when `name` is a string. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Ignores the screens that React Navigation keeps mounted but hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getAlertRows(page: Page): Locator {
  return page.getByTestId('alert-row');
}

export function getAlertTiles(board: Page): Locator {
  return board.getByTestId('alert-tile');
}

export function getOfflineBanner(page: Page): Locator {
  return getVisibleText(page, 'Offline – alerts may be delayed');
}

/** The locator matches only while the phone is locked. */
export function getNotifications(page: Page): Locator {
  return page.getByRole('region', { name: 'Lock screen' }).getByRole('article');
}

export async function lockPhone(page: Page): Promise<void> {
  await getButton(page, 'Lock phone').click();
}

export async function unlockPhone(page: Page): Promise<void> {
  await getButton(page, 'Unlock phone').click();
}

export async function submitPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) {
    await getButton(page, digit).click();
  }
  await getButton(page, 'Start shift').click();
}

/** Waits for the Alert List's connection indicator, in English. */
export async function waitUntilOnline(page: Page): Promise<void> {
  await expect(getVisibleText(page, 'Live')).toBeVisible({ timeout: CONNECTION_TIMEOUT_MS });
}

export async function openTab(
  page: Page,
  name: 'Alerts' | 'Team' | 'History' | 'Settings',
): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Expects exactly one row in the Alert List. */
export async function openAlertDetail(page: Page): Promise<void> {
  await getButton(getAlertRows(page), /Raised at/).click();
}

/** Expects the Alert Detail of an alert that this shift can resolve. */
export async function submitResolution(page: Page, notes = ''): Promise<void> {
  await getButton(page, 'Resolve').click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await getButton(dialog, 'Resolve').click();
  await expect(getButton(page, 'Done')).toBeVisible();
}
