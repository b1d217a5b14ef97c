import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = '[role=button], [role=tab], [role=checkbox], [role=radio], [role=switch]';

/** Returns one line for each serious or critical axe violation and each undersized control. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .exclude('#preview-phone')
    .setLegacyMode()
    .analyze();
  const axeFaults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));

  const targetFaults = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => `target-size: ${control.ariaLabel ?? control.textContent}`),
      MIN_TARGET_SIZE,
    );
  return [...axeFaults, ...targetFaults];
}
