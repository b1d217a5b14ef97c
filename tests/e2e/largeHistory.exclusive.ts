import { expect, getButton, openTab, seedWeekOfHistory, test } from '../support/browser';

// This file runs alone: on every commit, the Firestore emulator scans the whole collection for each
// listener, so these alerts would make concurrent tests time out.

test('a week of 5,000 alerts opens with one page of reads', async ({
  site,
  startShift,
  firestoreProxy,
}) => {
  const pageSize = 25;
  await seedWeekOfHistory(site, 5_000);
  const { page } = await startShift({ firestorePort: firestoreProxy.port });
  await openTab(page, 'History');
  await expect(getButton(page, /Room 12 bathroom/).first()).toBeVisible();
  const todayReadCount = firestoreProxy.countDocumentReads('alerts');

  await page.getByRole('radio', { name: 'This week' }).click();

  // Only the rows of a week show a weekday.
  await expect(getButton(page, /(Mon|Tue|Wed|Thu|Fri|Sat|Sun) \d\d:\d\d/).first()).toBeVisible();
  const weekReadCount = firestoreProxy.countDocumentReads('alerts') - todayReadCount;
  expect([todayReadCount, weekReadCount]).toEqual([pageSize, pageSize]);
});
