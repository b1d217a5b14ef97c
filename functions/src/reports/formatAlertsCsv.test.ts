import { parse } from 'csv-parse/sync';

import { buildAlert, ZONE_A } from '../../../tests/support/builders';
import { formatAlertsCsv } from './formatAlertsCsv';

function formatCsv(...alerts) {
  return formatAlertsCsv(alerts, [ZONE_A], 'Europe/London');
}

function formatAndParseRow(overrides) {
  const [row] = parse(formatCsv(buildAlert(overrides)), { bom: true, columns: true });
  return row;
}

describe('formatAlertsCsv', () => {
  it('writes every column of a resolved alert', () => {
    const row = formatAndParseRow({
      createdAt: Date.parse('2026-07-01T23:05:09Z'),
      escalationLevel: 1,
      firstAcceptedByName: 'Zoë Müller',
      resolvedByName: 'Tom Reyes',
      resolutionReason: 'staff',
      responseTimeSec: 90,
      resolveTimeSec: 400,
    });

    expect(row).toEqual({
      'Time (Europe/London)': '2026-07-02 00:05:09',
      Zone: 'Maple Wing',
      Location: 'Room 12 bathroom',
      Source: 'Pull cord',
      Assistance: 'Fall',
      'Escalation level': '1',
      'First accepted by': 'Zoë Müller',
      'Resolved by': 'Tom Reyes',
      Outcome: 'Resolved',
      'Response time (s)': '90',
      'Resolve time (s)': '400',
    });
  });

  it('uses the UTC offset of each row on a clock change', () => {
    const localTimes = ['2026-10-25T00:59:00Z', '2026-10-25T01:01:00Z'].map(
      (time) => formatAndParseRow({ createdAt: Date.parse(time) })['Time (Europe/London)'],
    );

    expect(localTimes).toEqual(['2026-10-25 01:59:00', '2026-10-25 01:01:00']);
  });

  it('leaves the response time empty when nobody accepted', () => {
    expect(formatAndParseRow({ responseTimeSec: null })['Response time (s)']).toBe('');
  });

  it('leaves the zone empty for an unknown location', () => {
    expect(formatAndParseRow({ zoneId: null }).Zone).toBe('');
  });

  it('writes the id of a deleted zone', () => {
    expect(formatAndParseRow({ zoneId: 'deleted-zone' }).Zone).toBe('deleted-zone');
  });

  it.each([
    ['reset', 'Reset at the call point'],
    ['cancelled', 'Cancelled'],
    [null, 'Still open'],
  ])('writes resolutionReason %p as %p', (resolutionReason, expectedOutcome) => {
    expect(formatAndParseRow({ resolutionReason }).Outcome).toBe(expectedOutcome);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('prefixes %s with an apostrophe', (assistanceKind) => {
    expect(formatAndParseRow({ assistanceKind }).Assistance).toBe(`'${assistanceKind}`);
  });

  it.each([',', ';', '\t', '\n'])('quotes a value that contains %j', (separator) => {
    const locationName = `Room 1${separator}bed 2`;

    expect(formatCsv(buildAlert({ locationName }))).toContain(`,"${locationName}",`);
  });

  it('starts with a byte order mark', () => {
    expect(formatCsv(buildAlert())).toMatch(/^\uFEFFTime/);
  });

  it('writes only the header line without alerts', () => {
    expect(formatCsv().split('\r\n')).toEqual([expect.stringContaining('Zone,Location'), '']);
  });
});
