/* eslint-disable no-empty-pattern -- Playwright reads dependencies from the first parameter. */
import {
  expect,
  test as baseTest,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import {
  createStaff,
  deleteTestSites,
  provisionDevice,
  type StaffOptions,
  type TestDevice,
  type TestSite,
  type TestStaff,
} from '../emulator';
import { launchCameraBrowser } from './fakeCamera';
import { startFirestoreProxy, type FirestoreProxy } from './firestoreProxy';
import {
  createDevicePage,
  DISPLAY_VIEWPORT,
  getPreviewPath,
  type PreviewParameters,
} from './preview';
import { submitPin, waitUntilOnline } from './screens';
import { createStableSite, deleteDevices } from './siteData';

interface AppOptions extends PreviewParameters {
  /** Gives the device a camera that shows the QR code of this text. */
  cameraQrText?: string;
  contextOptions?: BrowserContextOptions;
}

interface DeviceOptions extends Pick<AppOptions, 'firestorePort' | 'contextOptions'> {
  /** The default is zone A. */
  zoneIds?: string[];
}

interface Handheld {
  page: Page;
  device: TestDevice;
}

interface Fixtures {
  /** The site of every registered device. Deleted after the test, like any other test site. */
  site: TestSite;
  firestoreProxy: FirestoreProxy;
  /** Opens an independent device. The default is a handheld on first launch. */
  openApp: (options?: AppOptions) => Promise<Page>;
  /** Opens a registered display, on the Alert Board. */
  openBoard: (options?: DeviceOptions) => Promise<Page>;
  /** Opens a registered handheld, on the keypad. */
  openHandheld: (options?: DeviceOptions) => Promise<Handheld>;
  /** Opens a handheld and signs a new staff member in by keypad. The default is Maya Okafor. */
  startShift: (
    options?: DeviceOptions & { staff?: StaffOptions },
  ) => Promise<Handheld & { staff: TestStaff }>;
}

// The second parameter is not named `use`, which ESLint would treat as the React hook.
export const test = baseTest.extend<Fixtures>({
  site: [
    async ({}, provideFixture) => {
      const site = await createStableSite();
      await provideFixture(site);
      await deleteDevices(site);
      await deleteTestSites();
    },
    { auto: true },
  ],

  firestoreProxy: async ({}, provideFixture) => {
    const proxy = await startFirestoreProxy();
    await provideFixture(proxy);
    await proxy.closeProxy();
  },

  openApp: async ({ browser }, provideFixture, testInfo) => {
    const pages: Page[] = [];
    const cameraBrowsers: Browser[] = [];
    const pageErrors: Error[] = [];

    async function createCameraPage(text: string, options: BrowserContextOptions): Promise<Page> {
      const videoPath = testInfo.outputPath(`camera-${cameraBrowsers.length}.y4m`);
      const cameraBrowser = await launchCameraBrowser(text, videoPath);
      cameraBrowsers.push(cameraBrowser);
      return createDevicePage(cameraBrowser, { permissions: ['camera'], ...options });
    }

    await provideFixture(async ({ cameraQrText, contextOptions, ...parameters } = {}) => {
      const options = {
        ...(parameters.device === 'display' && { viewport: DISPLAY_VIEWPORT }),
        ...contextOptions,
      };
      const page = cameraQrText
        ? await createCameraPage(cameraQrText, options)
        : await createDevicePage(browser, options);
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(getPreviewPath(parameters));
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    await Promise.all(cameraBrowsers.map((cameraBrowser) => cameraBrowser.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  openBoard: async ({ site, openApp }, provideFixture) => {
    await provideFixture(async ({ zoneIds = [site.zoneA.id], ...options } = {}) => {
      const { deviceCredential } = await provisionDevice(site, { kind: 'display', zoneIds });
      return openApp({ ...options, device: 'display', credential: deviceCredential });
    });
  },

  openHandheld: async ({ site, openApp }, provideFixture) => {
    await provideFixture(async ({ zoneIds = [site.zoneA.id], ...options } = {}) => {
      const device = await provisionDevice(site, { zoneIds });
      const page = await openApp({ ...options, credential: device.deviceCredential });
      return { page, device };
    });
  },

  startShift: async ({ site, openHandheld }, provideFixture) => {
    await provideFixture(async ({ staff: staffOptions, ...options } = {}) => {
      const staff = await createStaff(site, staffOptions);
      const { page, device } = await openHandheld(options);
      await submitPin(page, staff.pin);
      await waitUntilOnline(page);
      return { page, device, staff };
    });
  },
});
