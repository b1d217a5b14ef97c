import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { abortNonLoopbackRequests } from '../chromium';

export const DISPLAY_VIEWPORT = { width: 1280, height: 720 };

/** The URL parameters of dev/index.web.ts. */
export interface PreviewParameters {
  device?: 'display';
  credential?: string;
  firestorePort?: number;
}

/** Returns a URL relative to the context's `baseURL`. */
export function getPreviewPath(parameters: PreviewParameters): string {
  const entries = Object.entries(parameters).filter(([, value]) => value !== undefined);
  return `/?${new URLSearchParams(entries)}`;
}

/** Creates a blank page in its own context, so that it shares no storage with another device. */
export async function createDevicePage(
  browser: Browser,
  contextOptions: BrowserContextOptions,
): Promise<Page> {
  const context = await browser.newContext(contextOptions);
  await abortNonLoopbackRequests(context);
  return context.newPage();
}
