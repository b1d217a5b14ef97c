import { NOW } from '../../tests/support/builders';
import { parseHubMessage } from './parseHubMessage';

function parseCall(overrides = {}) {
  return parseHubMessage({
    siteId: 'site-1',
    locationId: 'room-12',
    source: 'pullCord',
    assistanceKind: 'Fall',
    occurredAt: '2027-01-06T10:00:00Z',
    ...overrides,
  });
}

describe('a call', () => {
  it('has no warnings when it is valid, even with extra fields', () => {
    expect(parseCall({ batteryLevel: 80, reset: false })).toEqual({
      ok: true,
      siteId: 'site-1',
      message: {
        type: 'call',
        locationId: 'room-12',
        source: 'pullCord',
        assistanceKind: 'Fall',
        occurredAt: NOW,
      },
      warnings: [],
    });
  });

  it('ignores the letter case of source', () => {
    expect(parseCall({ source: 'PULLCORD' })).toMatchObject({
      message: { source: 'pullCord' },
      warnings: [],
    });
  });

  it('becomes callButton with a warning when source is unknown', () => {
    expect(parseCall({ source: 'bedSensor' })).toMatchObject({
      message: { source: 'callButton' },
      warnings: [expect.stringMatching(/^source: /)],
    });
  });

  it.each([undefined, null, '', '  ', 7])(
    "uses the source's label when assistanceKind is %p",
    (assistanceKind) => {
      expect(parseCall({ assistanceKind })).toMatchObject({
        message: { assistanceKind: 'Pull cord' },
        warnings: [expect.stringMatching(/^assistanceKind: /)],
      });
    },
  );

  it('truncates assistanceKind to 120 characters without splitting a surrogate pair', () => {
    expect(parseCall({ assistanceKind: `a${'🚨'.repeat(120)}` })).toMatchObject({
      message: { assistanceKind: `a${'🚨'.repeat(119)}` },
      warnings: [expect.stringMatching(/^assistanceKind: /)],
    });
  });

  it.each([
    '2027-01-06T10:00:00.000000Z',
    '2027-01-06T11:00:00+01:00',
    '2027-01-06T05:00:00-0500',
    '2027-01-06T12:00+02',
    '20270106T100000Z',
  ])('reads the occurredAt %s', (occurredAt) => {
    expect(parseCall({ occurredAt })).toMatchObject({ message: { occurredAt: NOW }, warnings: [] });
  });

  it.each([
    undefined,
    null,
    NOW,
    '2027-01-06',
    '2027-01-06T10:00:00',
    '2027-02-30T10:00:00Z',
    '0000-01-01T00:00:00Z',
  ])('has a null time and a warning when occurredAt is %p', (occurredAt) => {
    expect(parseCall({ occurredAt })).toMatchObject({
      message: { occurredAt: null },
      warnings: [expect.stringMatching(/^occurredAt: /)],
    });
  });

  it.each([
    ['source', undefined],
    ['source', ' '],
    ['locationId', undefined],
    ['locationId', 'rooms/12'],
    ['siteId', 7],
  ])('is refused when %s is %p', (field, value) => {
    expect(parseCall({ [field]: value })).toEqual({
      ok: false,
      error: expect.stringMatching(`^${field}: `),
    });
  });
});

describe('a reset', () => {
  const body = { locationId: 'room-12', reset: true };

  it('needs only locationId', () => {
    expect(parseHubMessage(body)).toEqual({
      ok: true,
      siteId: null,
      message: { type: 'reset', locationId: 'room-12', occurredAt: null },
      warnings: [],
    });
  });

  it('has a warning when occurredAt is invalid', () => {
    const { warnings } = parseHubMessage({ ...body, occurredAt: 'noon' });

    expect(warnings).toEqual([expect.stringMatching(/^occurredAt: /)]);
  });
});

it.each([[null], ['text'], [[]]])('refuses the body %j', (body) => {
  expect(parseHubMessage(body)).toEqual({ ok: false, error: expect.stringMatching(/^body: /) });
});
