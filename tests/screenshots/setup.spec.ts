import { readFile } from 'node:fs/promises';

import appConfig from '../../app.json';
import { getButton, signInColleague, submitPin, test } from '../support/browser';
import {
  createProvisioningToken,
  createStaff,
  createZone,
  deleteDocument,
  ingestAlert,
  signInOnDevice,
  provisionDevice,
} from '../support/emulator';
import {
  captureAllVariants,
  captureOtherSizes,
  captureState,
  captureWhenShown,
  holdRequests,
  setFormFactor,
  waitForText,
} from './capture';

test('App', async ({ page, site, openApp, startShift, firestoreProxy }) => {
  // The operating system draws the splash screen from this image and colour.
  const image = await readFile('assets/images/splash.png', 'base64');
  await page.setContent(
    `<body style="margin: 0; height: 100vh; background: ${appConfig.expo.backgroundColor}
      url(data:image/png;base64,${image}) center / 112px no-repeat">`,
  );
  await page.screenshot({ path: 'screenshots/light/app-splash.png' });

  firestoreProxy.dropTraffic();
  const { deviceCredential } = await provisionDevice(site);
  const restoringPage = await openApp({
    credential: deviceCredential,
    firestorePort: firestoreProxy.port,
  });
  await setFormFactor(restoringPage, 'phone');
  await captureWhenShown(restoringPage, 'Loading…', 'app-restoring');

  await restoringPage.goto('/?configuration=missing');
  await setFormFactor(restoringPage, 'phone');
  await captureWhenShown(restoringPage, 'Beckon is not connected', 'app-configuration-missing');

  const { page: crashingPage } = await startShift();
  await setFormFactor(crashingPage, 'phone');
  await crashingPage.evaluate('String.prototype.padStart = null');
  await ingestAlert(site);
  await waitForText(crashingPage, 'Something went wrong');
  await captureState(crashingPage, 'app-crash');
});

test('Provisioning by camera', async ({ openApp }) => {
  const promptPage = await openApp({ cameraQrText: 'other', contextOptions: { permissions: [] } });
  await setFormFactor(promptPage, 'phone');
  await promptPage.context().clearPermissions();
  await promptPage.reload();
  await setFormFactor(promptPage, 'phone');
  await captureWhenShown(promptPage, 'Allow camera', 'provisioning-permission');
  await promptPage.context().grantPermissions([]);
  await getButton(promptPage, 'Allow camera').click();
  await captureWhenShown(promptPage, 'The camera is turned off', 'provisioning-denied');
  await captureOtherSizes(promptPage, 'provisioning-denied');

  // Without its decoder, the scanner shows the camera and reads nothing.
  await promptPage.route('**/*.wasm', () => {});
  await promptPage.context().grantPermissions(['camera']);
  await getButton(promptPage, 'Try again').click();
  await captureWhenShown(promptPage, 'Set up this device', 'provisioning-scanning');
  await captureOtherSizes(promptPage, 'provisioning-scanning');

  for (const [locale, directory] of [
    ['en-GB', 'light'],
    ['es-MX', 'es'],
    ['fr-FR', 'fr'],
  ]) {
    const page = await openApp({ cameraQrText: 'other', contextOptions: { locale } });
    await setFormFactor(page, 'phone');
    await page.getByRole('alert').waitFor();
    await captureState(page, 'provisioning-not-recognised', directory);
    await page.close();
  }
});

test('Provisioning by typed code', async ({ site, openApp }) => {
  const token = await createProvisioningToken(site);
  const page = await openApp();
  await setFormFactor(page, 'phone');
  await page.getByRole('textbox').fill('7K2M-9QXA-4TBD');
  await captureState(page, 'provisioning-typed');
  const abortRequests = await holdRequests(page, 'registerDevice');
  await getButton(page, 'Set up device').click();
  await captureState(page, 'provisioning-registering');
  await abortRequests();
  await captureWhenShown(page, "Can't reach server", 'provisioning-unreachable');

  const display = await openApp({ device: 'display' });
  await display.getByRole('textbox').fill(token);
  await display.keyboard.press('Enter');
  await waitForText(display, /display code/);
  await captureState(display, 'provisioning-wrong-kind', 'board');
});

test('Zone Picker', async ({ site, openApp, firestoreProxy }) => {
  const extraZones = [
    await createZone(site.id, 'Birch Wing', 'Room 21'),
    await createZone(site.id, 'Memory Care and Respite Rooms, first floor', 'Room 41'),
  ];
  await signInColleague(site, { zoneIds: [site.zoneA.id, site.zoneB.id, extraZones[1].id] });
  await signInColleague(site);
  firestoreProxy.dropTraffic();
  const page = await openApp({ firestorePort: firestoreProxy.port });
  await setFormFactor(page, 'phone');
  await page.getByRole('textbox').fill(await createProvisioningToken(site));
  await getButton(page, 'Set up device').click();

  await captureWhenShown(page, 'Where are you working?', 'zones-loading');
  await captureWhenShown(page, 'Try again', 'zones-load-failed');
  firestoreProxy.restoreTraffic();
  await captureWhenShown(page, '2 on shift', 'zones-none-selected');
  await page.getByRole('checkbox', { name: 'Maple Wing' }).click();
  await page.getByRole('checkbox', { name: 'Garden' }).click();
  await captureAllVariants(page, site, 'zones-selected');

  await Promise.all(
    [site.zoneA, site.zoneB, ...extraZones].map(({ id }) => deleteDocument(`zones/${id}`)),
  );
  await captureWhenShown(page, 'No zones yet', 'zones-empty');
});

test('PIN Sign-in', async ({ site, openHandheld }) => {
  const { page } = await openHandheld({ zoneIds: [site.zoneA.id, site.zoneB.id] });
  await setFormFactor(page, 'phone');
  await waitForText(page, 'Garden, Maple Wing');
  await captureAllVariants(page, site, 'pin-empty');

  for (const digit of '123456') {
    await getButton(page, digit).click();
  }
  await captureState(page, 'pin-typing');
  const abortRequests = await holdRequests(page, 'signInWithPin');
  await getButton(page, 'Start shift').click();
  await captureState(page, 'pin-checking');
  await abortRequests();
  await captureWhenShown(page, "Can't reach server", 'pin-unreachable');

  const staff = await createStaff(site, { pin: '123456' });
  await getButton(page, 'Start shift').click();
  await waitForText(page, 'All clear');
  await signInOnDevice(await provisionDevice(site, { zoneIds: [site.zoneA.id] }), staff);
  await captureWhenShown(page, 'Your shift has ended', 'pin-signed-in-elsewhere');

  await createStaff(site, { pin: staff.pin });
  await submitPin(page, staff.pin);
  await captureWhenShown(page, /same PIN/, 'pin-duplicate');
  await submitPin(page, '0000');
  await captureWhenShown(page, /Wrong PIN/, 'pin-wrong');
  for (let tryCount = 1; tryCount < 5; tryCount++) {
    await submitPin(page, '0000');
  }
  await captureWhenShown(page, /Too many/, 'pin-locked');
});
