import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/theme';
import { useAppearanceStore } from '@/lib/stores/appearance';

export function useSchemeName(): 'light' | 'dark' {
  const systemScheme = useColorScheme();
  const preference = useAppearanceStore((state) => state.preference);
  if (preference !== 'system') return preference;
  return systemScheme === 'dark' ? 'dark' : 'light';
}

export function useColors(): ThemeColors {
  return useSchemeName() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet once per color scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(buildStyles(DARK_COLORS)),
  };
  return function useStyles(): Styles {
    return styleSheets[useSchemeName()];
  };
}
