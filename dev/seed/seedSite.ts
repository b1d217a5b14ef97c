import { getFirestore } from 'firebase-admin/firestore';

import { updateLeaderboard } from '../../functions/src/leaderboard/updateLeaderboard';
import { getEventRef } from '../../functions/src/shared/alertTransaction';
import { encodeTimestamps, getDocumentRef } from '../../functions/src/shared/documents';
import { runTransaction } from '../../functions/src/shared/runTransaction';
import { importSite } from '../../scripts/admin/importSite';
import { issueHubKey } from '../../scripts/admin/issueHubKey';
import type { SiteFile } from '../../scripts/admin/siteFile';
import { DEV_PIN_PEPPER } from '../emulatorConfig';
import { buildHistory } from './buildHistory';
import { DEV_HUB_KEY, SITE, ZONES } from './site';
import { ALL_STAFF } from './staff';

/** Low, because the emulator scans every alert for every listener on each alert write. */
const ALERTS_PER_DAY = 12;

const SITE_FILE: SiteFile = {
  ...SITE,
  zones: ZONES.map(({ callPoints, ...zone }) => ({
    ...zone,
    locations: callPoints.map(({ id, name }) => ({ id, name })),
  })),
  staff: ALL_STAFF,
};

/** Writes what an administrator would: the site, its zones, locations and staff, and a hub key. */
export async function seedConfiguration(): Promise<void> {
  await importSite(getFirestore(), SITE_FILE, DEV_PIN_PEPPER);
  await issueHubKey(getFirestore(), SITE.id, DEV_HUB_KEY);
}

export async function seedHistory(): Promise<void> {
  const history = buildHistory(SITE, ALERTS_PER_DAY, Date.now());
  const batch = getFirestore().batch();
  for (const { alert, events } of history) {
    batch.set(getDocumentRef('alerts', alert.id), encodeTimestamps(alert));
    events.forEach((event, index) => {
      const id = `event-${index}`;
      batch.set(getEventRef(alert.id, id), encodeTimestamps({ ...event, id, alertId: alert.id }));
    });
  }
  await batch.commit();

  const alerts = history.map(({ alert }) => alert);
  await runTransaction((transaction) => updateLeaderboard(transaction, SITE, alerts));
}
