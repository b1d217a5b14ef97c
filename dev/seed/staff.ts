import type { SiteFile } from '../../scripts/admin/siteFile';

export type SeedStaff = SiteFile['staff'][number];

export interface SimulatedColleague {
  staff: SeedStaff;
  zoneId: string;
  acceptedLocationId: string;
}

/** The staff that a developer signs in as. */
export const TEST_STAFF: SeedStaff[] = [
  { id: 'maya-okafor', displayName: 'Maya Okafor', role: 'carer', pin: '1111' },
  { id: 'ana-silva', displayName: 'Ana Silva', role: 'lead', pin: '2222' },
  { id: 'grace-obi', displayName: 'Grace Obi', role: 'nurse', pin: '3333', themeOverride: 'light' },
  {
    id: 'lucia-vega',
    displayName: 'Lucía Vega',
    role: 'carer',
    pin: '4444',
    languageOverride: 'es',
  },
  {
    id: 'chloe-roux',
    displayName: 'Chloé Roux',
    role: 'nurse',
    pin: '5555',
    languageOverride: 'fr',
  },
  {
    id: 'ben-clarke',
    displayName: 'Ben Clarke',
    role: 'carer',
    pin: '6666',
    themeOverride: 'dark',
  },
  {
    id: 'sam-price',
    displayName: 'Sam Price',
    role: 'carer',
    pin: '7777',
    themeOverride: 'highContrast',
  },
];

/** One in every zone except Birch Wing, which shows what happens in an uncovered zone. */
export const SIMULATED_COLLEAGUES: SimulatedColleague[] = [
  {
    staff: { id: 'tom-reyes', displayName: 'Tom Reyes', role: 'carer', pin: '80010001' },
    zoneId: 'maple-wing',
    acceptedLocationId: 'room-15',
  },
  {
    staff: { id: 'priya-nair', displayName: 'Priya Nair', role: 'nurse', pin: '80010002' },
    zoneId: 'memory-care',
    acceptedLocationId: 'room-46',
  },
  {
    staff: { id: 'dan-novak', displayName: 'Dan Novak', role: 'carer', pin: '80010003' },
    zoneId: 'garden',
    acceptedLocationId: 'garden-gate',
  },
];

export const ALL_STAFF = [...TEST_STAFF, ...SIMULATED_COLLEAGUES.map(({ staff }) => staff)];
