import type { ThemeName } from '../../../domain/schemas/fields';
import { SITE_DEFAULTS } from '../../../domain/schemas/site';
import { findLanguage, type Language } from '../i18n/languages';

export interface InheritedSetting<Value> {
  value: Value;
  origin: 'staff' | 'site' | 'device' | 'app';
}

/** Returns the first candidate that has a value. */
function resolveSetting<Value>(
  candidates: InheritedSetting<Value | null | undefined>[],
  appDefault: Value,
): InheritedSetting<Value> {
  const setting = candidates.find(({ value }) => value);
  return { value: setting?.value ?? appDefault, origin: setting?.origin ?? 'app' };
}

export function resolveTheme(
  staffTheme: ThemeName | null | undefined,
  siteTheme: ThemeName | undefined,
): InheritedSetting<ThemeName> {
  return resolveSetting(
    [
      { origin: 'staff', value: staffTheme },
      { origin: 'site', value: siteTheme },
    ],
    SITE_DEFAULTS.theme,
  );
}

/** Takes BCP 47 tags, and skips each one whose language is not supported. */
export function resolveLanguage(
  staffTag: string | null | undefined,
  siteTag: string | null | undefined,
  deviceTags: string[],
): InheritedSetting<Language> {
  return resolveSetting<Language>(
    [
      { origin: 'staff', value: findLanguage(staffTag) },
      { origin: 'site', value: findLanguage(siteTag) },
      { origin: 'device', value: deviceTags.map(findLanguage).find(Boolean) },
    ],
    'en',
  );
}
