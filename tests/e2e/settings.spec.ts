import {
  expect,
  getAlertRows,
  getButton,
  getVisibleText,
  openTab,
  signInColleague,
  test,
  updateSite,
} from '../support/browser';
import { ingestAlert } from '../support/emulator';

test('a change of the site’s theme applies without a restart', async ({ site, startShift }) => {
  const white = 'rgb(255, 255, 255)';
  const { page } = await startShift();
  await expect(getVisibleText(page, 'All clear')).not.toHaveCSS('color', white);

  await updateSite(site, { theme: 'highContrast' });

  await expect(getVisibleText(page, 'All clear')).toHaveCSS('color', white);
});

test('a change of the site’s language applies without a restart', async ({ site, startShift }) => {
  const { page } = await startShift();

  await updateSite(site, { language: 'es' });

  await expect(getVisibleText(page, 'Todo en orden')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Ajustes' })).toBeVisible();
});

test('a change of zones during a shift changes the listed alerts', async ({ site, startShift }) => {
  await signInColleague(site, { zoneIds: [site.zoneA.id, site.zoneB.id] });
  const { page } = await startShift();
  await ingestAlert(site, { locationId: site.zoneB.locationId });
  await ingestAlert(site, { locationId: site.zoneA.locationId });
  await expect(getAlertRows(page)).toHaveText([/Room 12 bathroom/]);

  await openTab(page, 'Settings');
  await getButton(page, /Zones/).click();
  await page.getByRole('checkbox', { name: 'Garden' }).click();
  await page.getByRole('checkbox', { name: 'Maple Wing' }).click();
  await getButton(page, 'Continue with 1 zone').click();
  await openTab(page, 'Alerts');

  await expect(getAlertRows(page)).toHaveText([/Garden door/]);
});
