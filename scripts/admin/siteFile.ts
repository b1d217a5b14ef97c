import { z } from 'zod';

import { pinSchema } from '../../domain/api/requests';
import { idSchema, roleSchema, themeNameSchema } from '../../domain/schemas/fields';
import { siteSchema } from '../../domain/schemas/site';

const MAX_NAME_LENGTH = 80;

function isLanguageTag(tag: string): boolean {
  try {
    // Intl also accepts any word of 5 to 8 letters, such as "English".
    return new Intl.Locale(tag).language.length <= 3;
  } catch {
    return false;
  }
}

export const nameSchema = z.string().trim().min(1, 'must not be empty').max(MAX_NAME_LENGTH);

const languageSchema = z.string().refine(isLanguageTag, 'must be a BCP 47 tag, such as "en-GB"');

const locationSchema = z.strictObject({ id: idSchema, name: nameSchema });

const zoneSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  locations: z.array(locationSchema),
});

const staffSchema = z.strictObject({
  id: idSchema,
  displayName: nameSchema,
  role: roleSchema,
  pin: z
    .string('must be a quoted string, because a JSON number has no leading zeros')
    .pipe(pinSchema),
  languageOverride: languageSchema.nullish(),
  themeOverride: themeNameSchema.nullish(),
  disabled: z.boolean().optional(),
});

export const siteFileSchema = z.strictObject({
  ...siteSchema.partial().shape,
  id: idSchema,
  name: nameSchema,
  language: languageSchema.nullish(),
  zones: z.array(zoneSchema).min(1, 'must have at least one zone'),
  staff: z.array(staffSchema).min(1, 'must have at least one staff member'),
});
export type SiteFile = z.input<typeof siteFileSchema>;
