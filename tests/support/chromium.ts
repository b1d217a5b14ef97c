import type { BrowserContext, LaunchOptions } from '@playwright/test';

import { findChromium } from '../../dev/server/prerequisites';

const NON_LOOPBACK_URL = /^https?:\/\/(?!(127\.0\.0\.1|([\w-]+\.)*localhost)(:\d+)?\/)/;

/** Options for the system Chromium, in which only loopback hosts resolve. */
export function getChromiumLaunchOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--font-render-hinting=none',
      '--no-first-run',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost, EXCLUDE *.localhost',
      ...extraArgs,
    ],
  };
}

/** After a connection reset, Firestore's transport requests an image from Google. */
export async function abortNonLoopbackRequests(context: BrowserContext): Promise<void> {
  await context.route(NON_LOOPBACK_URL, (route) => route.abort());
}
