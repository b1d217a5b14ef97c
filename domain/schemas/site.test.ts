import { buildSite } from '../../tests/support/builders';
import { parseSite, SITE_DEFAULTS } from './site';

it('keeps a valid site unchanged', () => {
  const site = buildSite({ timeZone: 'Europe/London', escalationDelaysSec: [10, 20, 30] });

  expect(parseSite(site.id, site)).toEqual({ value: site, defaultedFields: [] });
});

it('gives an empty document every default', () => {
  expect(parseSite('site-1', {}).value).toEqual({ ...SITE_DEFAULTS, id: 'site-1' });
});

it.each([
  ['escalationDelaysSec', [0, 120, 180]],
  ['acceptTimeoutSec', null],
  ['priorityBySource', { door: 9 }],
  ['timeZone', 'Europe/Atlantis'],
  ['timeZone', 'BST'],
  ['timeZone', '+01:00'],
])('replaces only %s when it is %j', (field, value) => {
  const site = buildSite();

  expect(parseSite(site.id, { ...site, [field]: value })).toEqual({
    value: site,
    defaultedFields: [field],
  });
});
