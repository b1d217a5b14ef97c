import { stringify } from 'csv-stringify/sync';

import { DEFAULT_ASSISTANCE_KINDS, type Alert } from '../../../domain/schemas/alert';
import type { Zone } from '../../../domain/schemas/site';

/** Excludes `notes`, because the file leaves the app. */
export const CSV_FIELDS = [
  'createdAt',
  'zoneId',
  'locationName',
  'source',
  'assistanceKind',
  'escalationLevel',
  'firstAcceptedByName',
  'resolvedByName',
  'resolutionReason',
  'responseTimeSec',
  'resolveTimeSec',
] as const;

type CsvAlert = Pick<Alert, (typeof CSV_FIELDS)[number]>;

const OUTCOME_LABELS = {
  staff: 'Resolved',
  reset: 'Reset at the call point',
  cancelled: 'Cancelled',
  open: 'Still open',
};

/** Returns a CSV file for Excel, with one row for each alert. */
export function formatAlertsCsv(alerts: CsvAlert[], zones: Zone[], timeZone: string): string {
  const zoneNamesById = new Map(zones.map((zone) => [zone.id, zone.name]));
  // The sv-SE locale formats as yyyy-MM-dd HH:mm:ss. One formatter serves every row.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const header = [
    `Time (${timeZone})`,
    'Zone',
    'Location',
    'Source',
    'Assistance',
    'Escalation level',
    'First accepted by',
    'Resolved by',
    'Outcome',
    'Response time (s)',
    'Resolve time (s)',
  ];
  const rows = alerts.map((alert) => [
    timeFormat.format(alert.createdAt),
    alert.zoneId && (zoneNamesById.get(alert.zoneId) ?? alert.zoneId),
    alert.locationName,
    DEFAULT_ASSISTANCE_KINDS[alert.source],
    alert.assistanceKind,
    alert.escalationLevel,
    alert.firstAcceptedByName,
    alert.resolvedByName,
    OUTCOME_LABELS[alert.resolutionReason ?? 'open'],
    alert.responseTimeSec,
    alert.resolveTimeSec,
  ]);
  return stringify([header, ...rows], {
    // Without a byte order mark, Excel decodes the file with the system code page.
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    // Spreadsheets also split on these characters.
    quoted_match: /[\r\n\t;]/,
  });
}
