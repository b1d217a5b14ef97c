import { randomUUID } from 'node:crypto';

import type { SiteFile } from '../../scripts/admin/siteFile';

/** Returns a valid site file with random ids, two zones and two staff members. */
export function buildSiteFile(overrides: Partial<SiteFile> = {}): SiteFile {
  return {
    id: randomUUID(),
    name: 'Rowan House',
    zones: [
      { id: randomUUID(), name: 'East Wing', locations: [{ id: randomUUID(), name: 'Room 1' }] },
      { id: randomUUID(), name: 'West Wing', locations: [{ id: randomUUID(), name: 'Room 2' }] },
    ],
    staff: [
      { id: randomUUID(), displayName: 'Zoë Müller', role: 'lead', pin: '048213' },
      { id: randomUUID(), displayName: 'Tom Reyes', role: 'carer', pin: '735190' },
    ],
    ...overrides,
  };
}
