export const LANGUAGES = ['en', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the supported language of a BCP 47 tag: `es` for `es-MX`. */
export function findLanguage(tag: string | null | undefined): Language | undefined {
  const primarySubtag = tag?.trim().toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find((language) => language === primarySubtag);
}
