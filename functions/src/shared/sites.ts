import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { SiteState } from '../../../domain/alerts/transition';
import { getMinimumEscalationLevel } from '../../../domain/coverage';
import { OPEN_ALERT_STATES, type Alert } from '../../../domain/schemas/alert';
import { shiftSchema, type Shift } from '../../../domain/schemas/shift';
import { parseSite, type Site } from '../../../domain/schemas/site';
import { decodeTimestamps } from '../../../domain/schemas/timestamps';
import { getCollection, getDocumentRef, parseDocuments } from './documents';

// Limits the warning to one for each instance, site and set of fields.
const loggedFieldsBySiteId = new Map<string, string>();

/** Missing and invalid settings take their defaults, so they never block an alert. */
export async function readSite(siteId: string): Promise<Site> {
  const snapshot = await getDocumentRef('sites', siteId).get();
  const { value, defaultedFields } = parseSite(siteId, decodeTimestamps(snapshot.data() ?? {}));
  if (defaultedFields.length > 0 && loggedFieldsBySiteId.get(siteId) !== defaultedFields.join()) {
    loggedFieldsBySiteId.set(siteId, defaultedFields.join());
    logger.warn('Site settings took their defaults', { siteId, defaultedFields });
  }
  return value;
}

/** Matches every site. */
export function getOpenShiftsQuery(): Query {
  return getCollection('shifts').where('endedAt', '==', null);
}

/** Matches every site. */
export function getOpenAlertsQuery(): Query {
  return getCollection('alerts').where('state', 'in', OPEN_ALERT_STATES);
}

async function readOpenShifts(siteId: string): Promise<Shift[]> {
  const snapshot = await getOpenShiftsQuery().where('siteId', '==', siteId).get();
  return parseDocuments(shiftSchema, snapshot.docs);
}

/** Takes no lock: a query in a transaction would block every writer to the collection. */
export async function readSiteState(siteId: string): Promise<SiteState> {
  const [site, shifts] = await Promise.all([readSite(siteId), readOpenShifts(siteId)]);
  return { site, shifts };
}

/**
 * Returns enough open shifts to decide the coverage of one alert. For a covered zone that is one
 * document, however many staff are on shift.
 */
export async function readCoverageShifts(
  siteId: string,
  alert: Pick<Alert, 'zoneId' | 'senderShiftId'>,
): Promise<Shift[]> {
  if (alert.zoneId === null) {
    return readOpenShifts(siteId);
  }
  const snapshot = await getOpenShiftsQuery()
    .where('siteId', '==', siteId)
    .where('unreachableSince', '==', null)
    .where('dndUntil', '==', null)
    .where('zoneIds', 'array-contains', alert.zoneId)
    .limit(alert.senderShiftId === null ? 1 : 2)
    .get();
  const shifts = parseDocuments(shiftSchema, snapshot.docs);
  const isCovered = getMinimumEscalationLevel(shifts, alert, Date.now()) === 0;
  // The query omits shifts in other zones and shifts whose dndUntil has passed.
  return isCovered ? shifts : readOpenShifts(siteId);
}
