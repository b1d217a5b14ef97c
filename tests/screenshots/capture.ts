import type { Page, Route } from '@playwright/test';

import type { Site } from '../../domain/schemas/site';
import { findAccessibilityFaults } from '../support/accessibility';
import { CONNECTION_TIMEOUT_MS, expect, getVisibleText, updateSite } from '../support/browser';
import type { TestSite } from '../support/emulator';

const TRANSITION_DURATION_MS = 400;

const FORM_FACTORS = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  smallPhone: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  /** The area that an open keyboard leaves. */
  phoneWithKeyboard: { width: 390, height: 508, insets: { top: 47, bottom: 0 } },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 } },
  portraitTablet: { width: 768, height: 1024, insets: { top: 24, bottom: 20 } },
  '720p': { width: 1280, height: 720, insets: {} },
  '1080p': { width: 1920, height: 1080, insets: {} },
  '4k': { width: 3840, height: 2160, insets: {} },
  portraitBoard: { width: 1080, height: 1920, insets: {} },
};
type FormFactor = keyof typeof FORM_FACTORS;

/** Sets the window and its safe area, and hides the preview's own controls. */
export async function setFormFactor(page: Page, formFactor: FormFactor) {
  const { width, height, insets } = FORM_FACTORS[formFactor];
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.addStyleTag({
    content: 'body { padding-top: 0 !important } .status-bar { opacity: 0 }',
  });
}

/** Returns when the app has stored the new settings. */
export async function applySiteSettings(page: Page, site: TestSite, settings: Partial<Site>) {
  await updateSite(site, settings);
  await expect
    .poll(() => page.evaluate(() => JSON.parse(localStorage['beckon.site']).state.site))
    .toMatchObject(settings);
}

/** Saves `screenshots/<directory>/<name>.png` and checks the state's accessibility. */
export async function captureState(page: Page, name: string, directory = 'light') {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
  expect.soft(await findAccessibilityFaults(page), `${directory}/${name}`).toEqual([]);
}

export async function captureOtherSizes(page: Page, name: string) {
  for (const formFactor of ['smallPhone', 'tablet', 'portraitTablet'] as const) {
    await setFormFactor(page, formFactor);
    await captureState(page, name, formFactor);
  }
  await setFormFactor(page, 'phone');
}

/** Captures a handheld screen in each theme, language and size. */
export async function captureAllVariants(page: Page, site: TestSite, name: string) {
  await captureState(page, name);
  for (const theme of ['dark', 'highContrast'] as const) {
    await applySiteSettings(page, site, { theme });
    await captureState(page, name, theme);
  }
  for (const language of ['es', 'fr']) {
    await applySiteSettings(page, site, { theme: 'light', language });
    await captureState(page, name, language);
  }
  await setFormFactor(page, 'smallPhone');
  await captureState(page, name, 'smallPhone-fr');
  await applySiteSettings(page, site, { language: 'en' });
  await captureOtherSizes(page, name);
}

export async function waitUntilFlashEnds(page: Page) {
  await expect(page.getByTestId('alert-flash')).toHaveCount(0);
}

/** Holds each request to the callable. The returned function fails them and ends the hold. */
export async function holdRequests(page: Page, callableName: string) {
  const heldRoutes: Route[] = [];
  await page.route(`**/${callableName}`, (route) => void heldRoutes.push(route));
  return async function abortRequests() {
    await Promise.all(heldRoutes.map((route) => route.abort()));
    await page.unroute(`**/${callableName}`);
  };
}

export async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await waitForText(page, text);
  await captureState(page, name);
}

export async function waitForText(page: Page, text: string | RegExp) {
  await expect(getVisibleText(page, text).first()).toBeVisible({ timeout: CONNECTION_TIMEOUT_MS });
}
