import { StyleSheet, type ViewStyle } from 'react-native';

import type { ThemeName } from '../../../domain/schemas/fields';
import { useSessionStore } from '../../store/useSessionStore';
import { useSiteStore } from '../../store/useSiteStore';
import { resolveTheme, type InheritedSetting } from '../utils/inheritedSettings';
import type { Fill } from './accents';
import { themes, type Theme } from './themes';

export function useThemeSetting(): InheritedSetting<ThemeName> {
  const staffTheme = useSessionStore((state) => state.shift?.themeOverride);
  const siteTheme = useSiteStore((state) => state.site?.theme);
  return resolveTheme(staffTheme, siteTheme);
}

export function useTheme(): Theme {
  return themes[useThemeSetting().value];
}

export function useFillStyle({ background, outline }: Fill): ViewStyle {
  const { colors, outlineWidth } = useTheme();
  return {
    backgroundColor: colors[background],
    borderColor: colors[outline],
    borderWidth: outlineWidth,
  };
}

/** Builds one style sheet for each theme, and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme: Record<ThemeName, Styles> = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
    highContrast: StyleSheet.create(buildStyles(themes.highContrast)),
  };
  return function useStyles() {
    return stylesByTheme[useThemeSetting().value];
  };
}
