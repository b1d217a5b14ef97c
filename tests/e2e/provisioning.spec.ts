import { LOOPBACK_HOST } from '../../dev/emulatorConfig';
import {
  CONNECTION_TIMEOUT_MS,
  createQrPayload,
  expect,
  getButton,
  getVisibleText,
  test,
} from '../support/browser';
import { revokeDevice } from '../support/emulator';

test('a revoked device returns to Provisioning and says why', async ({ startShift }) => {
  const { page, device } = await startShift();

  await revokeDevice(device);

  await expect(getVisibleText(page, /This device was removed from the site/)).toBeVisible({
    timeout: CONNECTION_TIMEOUT_MS,
  });
  // The first view of Provisioning depends on whether the machine has a camera.
  await expect(getButton(page, /^(Set up device|Enter the code instead)$/)).toBeVisible();
});

test('scanning a code requests nothing outside loopback', async ({ site, openApp }) => {
  const page = await openApp({ cameraQrText: await createQrPayload(site) });
  await expect(getVisibleText(page, 'Where are you working?')).toBeVisible();

  const requestUrls = (await page.requests()).map((request) => new URL(request.url()));

  expect(requestUrls.map(({ pathname }) => pathname)).toContainEqual(
    expect.stringMatching(/\.wasm$/),
  );
  expect(new Set(requestUrls.map(({ hostname }) => hostname))).toEqual(new Set([LOOPBACK_HOST]));
});
