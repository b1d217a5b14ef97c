import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';

import {
  expect,
  getButton,
  getVisibleText,
  openAlertDetail,
  openTab,
  signInColleague,
  submitResolution,
  test,
} from '../support/browser';
import { ingestAlert } from '../support/emulator';

test('a resolved alert appears in History and opens with its notes', async ({
  site,
  startShift,
}) => {
  const { page } = await startShift();
  await ingestAlert(site);
  await openAlertDetail(page);
  await getButton(page, 'Accept').click();

  await submitResolution(page, 'Helped back to bed');
  await getButton(page, 'Done').click();
  await openTab(page, 'History');
  await getButton(page, /Room 12 bathroom.*Fall · Maya Okafor/).click();

  await expect(getVisibleText(page, /Helped back to bed/)).toBeVisible();
  await expect(getVisibleText(page, 'Cord pulled')).toBeVisible();
});

test('a lead exports the alerts as a CSV file', async ({ site, startShift }) => {
  const colleague = await signInColleague(site);
  const alert = await ingestAlert(site);
  await colleague.acceptAlert({ alertId: alert.id });
  await colleague.resolveAlert({ alertId: alert.id });
  const { page } = await startShift({ staff: { role: 'lead' } });
  await openTab(page, 'History');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export as a spreadsheet').click(),
  ]);

  const rows = parse(await readFile(await download.path()), { bom: true, fromLine: 2 });
  expect(download.suggestedFilename()).toMatch(/^beckon-today-\d{4}-\d\d-\d\d\.csv$/);
  expect(rows).toEqual([
    expect.arrayContaining(['Maple Wing', 'Room 12 bathroom', 'Fall', 'Tom Reyes']),
  ]);
});
