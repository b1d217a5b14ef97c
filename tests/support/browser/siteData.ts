import { randomUUID } from 'node:crypto';

import { getFunctionsUrl } from '../../../dev/emulatorConfig';
import { getPeriodRange } from '../../../domain/periods';
import type { Alert } from '../../../domain/schemas/alert';
import type { Site } from '../../../domain/schemas/site';
import { encodeTimestamps } from '../../../functions/src/shared/documents';
import { buildColleagueShift, buildResolvedAlert } from '../builders';
import {
  createProvisioningToken,
  createTestSite,
  getTestFirestore,
  sendHeartbeat,
  signInStaff,
  updateDocument,
  type ProvisioningTokenOptions,
  type TestShift,
  type TestSite,
} from '../emulator';
import { getMiddayTimeZone } from '../getMiddayTimeZone';

const HOUR_SEC = 3_600;
const MAX_BATCH_SIZE = 500;

/** Creates a site in which no deadline and no midnight passes during a slow run. */
export function createStableSite(): Promise<TestSite> {
  return createTestSite({
    escalationDelaysSec: [HOUR_SEC, HOUR_SEC, HOUR_SEC],
    acceptTimeoutSec: HOUR_SEC,
    timeZone: getMiddayTimeZone(),
  });
}

export function updateSite(site: TestSite, settings: Partial<Site>): Promise<void> {
  return updateDocument(`sites/${site.id}`, settings);
}

/**
 * The Firestore emulator keeps a closed page's listeners, and runs their queries on every commit
 * until the rules deny them. Without its document, a device is denied.
 */
export async function deleteDevices(site: TestSite): Promise<void> {
  const query = getTestFirestore().collection('devices').where('siteId', '==', site.id);
  await Promise.all((await query.get()).docs.map(({ ref }) => ref.delete()));
}

/** Returns the text of a provisioning QR code for a new token. */
export async function createQrPayload(
  site: TestSite,
  options?: ProvisioningTokenOptions,
): Promise<string> {
  const provisioningToken = await createProvisioningToken(site, options);
  return JSON.stringify({ siteId: site.id, provisioningToken, serverUrl: getFunctionsUrl() });
}

/**
 * Opens a shift without a browser. The default is Tom Reyes in zone A. Its `lastSeenAt` is an hour
 * ahead, so that `reconcileSites` never marks it unreachable.
 */
export async function signInColleague(
  site: TestSite,
  options: Parameters<typeof signInStaff>[1] = {},
): Promise<TestShift> {
  const shift = await signInStaff(site, { displayName: 'Tom Reyes', ...options });
  await sendHeartbeat(shift, Date.now() + HOUR_SEC * 1000);
  return shift;
}

function buildHistoryAlert(site: TestSite, createdAt: number): Alert {
  return buildResolvedAlert(buildColleagueShift(), {
    id: randomUUID(),
    siteId: site.id,
    zoneId: site.zoneA.id,
    locationId: site.zoneA.locationId,
    createdAt,
    acceptedAt: createdAt + 30_000,
    assignedAt: createdAt + 30_000,
    resolvedAt: createdAt + 120_000,
    resolveTimeSec: 120,
  });
}

/** Writes `alertCount` resolved alerts in zone A, evenly spaced from Monday until now. */
export async function seedWeekOfHistory(site: TestSite, alertCount: number): Promise<void> {
  const firestore = getTestFirestore();
  const { startAt } = getPeriodRange('week', site.timeZone, Date.now());
  const intervalMs = Math.floor((Date.now() - startAt) / alertCount);
  const alerts = Array.from({ length: alertCount }, (_, index) =>
    buildHistoryAlert(site, startAt + index * intervalMs),
  );
  for (let index = 0; index < alertCount; index += MAX_BATCH_SIZE) {
    const batch = firestore.batch();
    for (const alert of alerts.slice(index, index + MAX_BATCH_SIZE)) {
      batch.set(firestore.doc(`alerts/${alert.id}`), encodeTimestamps(alert));
    }
    await batch.commit();
  }
}
