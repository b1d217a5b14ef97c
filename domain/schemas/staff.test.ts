import { staffSchema } from './staff';

it.each([undefined, null, 7])('reads the overrides %p as null', (value) => {
  const staff = { id: 'staff-1', siteId: 'site-1', displayName: 'Maya Okafor', role: 'carer' };

  const parsedStaff = staffSchema.parse({
    ...staff,
    languageOverride: value,
    themeOverride: value,
  });

  expect(parsedStaff).toMatchObject({ languageOverride: null, themeOverride: null });
});
