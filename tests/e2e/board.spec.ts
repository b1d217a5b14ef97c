import {
  CONNECTION_TIMEOUT_MS,
  expect,
  getAlertTiles,
  getButton,
  getVisibleText,
  signInColleague,
  test,
} from '../support/browser';
import {
  createProvisioningToken,
  expireDeadline,
  getTestFirestore,
  ingestAlert,
} from '../support/emulator';

/** Presses Tab until `control` has the focus, then Enter. */
async function activateByKeyboard(control) {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  await expect
    .poll(
      async () => {
        await keyboard.press('Tab');
        return control.evaluate((element) => element === document.activeElement);
      },
      { intervals: [0] },
    )
    .toBe(true);
  await keyboard.press('Enter');
}

test('a display is provisioned and set up by keyboard alone', async ({ site, openApp }) => {
  const token = await createProvisioningToken(site, { kind: 'display' });
  const board = await openApp({ device: 'display' });

  await expect(board.getByRole('textbox', { name: 'Set-up code' })).toBeFocused();
  await board.keyboard.type(token);
  await board.keyboard.press('Enter');
  await activateByKeyboard(board.getByRole('checkbox', { name: 'Maple Wing' }));
  await activateByKeyboard(getButton(board, 'Open the board'));

  await expect(getVisibleText(board, 'All clear')).toBeVisible();
  const devices = await getTestFirestore()
    .collection('devices')
    .where('siteId', '==', site.id)
    .get();
  expect(devices.docs.map((device) => device.get('zoneIds'))).toEqual([[site.zoneA.id]]);
});

test('an alert in another, covered zone stays off the board until level 3', async ({
  site,
  openBoard,
}) => {
  await signInColleague(site, { zoneIds: [site.zoneA.id, site.zoneB.id] });
  const board = await openBoard({ zoneIds: [site.zoneA.id] });
  const otherZoneAlert = await ingestAlert(site, { locationId: site.zoneB.locationId });
  await expireDeadline(otherZoneAlert.id);
  expect(await expireDeadline(otherZoneAlert.id)).toMatchObject({ escalationLevel: 2 });
  // Snapshots arrive in order, so this alert's tile proves that the board has received level 2.
  await ingestAlert(site, { locationId: site.zoneA.locationId });
  await expect(getAlertTiles(board)).toHaveText([/Room 12 bathroom/]);

  await expireDeadline(otherZoneAlert.id);

  await expect(getAlertTiles(board).filter({ hasText: 'Garden door' })).toContainText('level 3');
});

test('the board recovers from an outage with no input', async ({
  site,
  openBoard,
  firestoreProxy,
}) => {
  const board = await openBoard({ firestorePort: firestoreProxy.port });
  const overlay = board.getByTestId('disconnected-overlay');
  await expect(getVisibleText(board, 'All clear')).toBeVisible();
  firestoreProxy.dropTraffic();
  await ingestAlert(site);
  await expect(overlay).toBeVisible({ timeout: CONNECTION_TIMEOUT_MS });

  firestoreProxy.restoreTraffic();

  await expect(overlay).toBeHidden({ timeout: CONNECTION_TIMEOUT_MS });
  await expect(getAlertTiles(board)).toContainText('Room 12 bathroom');
});
