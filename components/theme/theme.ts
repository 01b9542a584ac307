import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { memoizeWeak } from '@/services/memoizeWeak';
import type { FitState } from '@/types/fit';

import {
  SHOP_COLORS,
  WORKBENCH_COLORS,
  type ColorName,
  type ColorScheme,
  type ThemeColors,
} from './colors';
import { SHOP_TYPOGRAPHY, WORKBENCH_TYPOGRAPHY, type Typography } from './typography';

export interface Theme {
  colors: ThemeColors;
  typography: Typography;
  radius: { card: number; control: number };
}

type ThemeName = 'workbench' | 'shop';

function createThemes(
  colors: Record<ColorScheme, ThemeColors>,
  shared: Omit<Theme, 'colors'>,
): Record<ColorScheme, Theme> {
  return { light: { ...shared, colors: colors.light }, dark: { ...shared, colors: colors.dark } };
}

const THEMES: Record<ThemeName, Record<ColorScheme, Theme>> = {
  workbench: createThemes(WORKBENCH_COLORS, {
    typography: WORKBENCH_TYPOGRAPHY,
    radius: { card: 14, control: 10 },
  }),
  shop: createThemes(SHOP_COLORS, { typography: SHOP_TYPOGRAPHY, radius: { card: 0, control: 6 } }),
};

export const STATE_COLOR_NAMES = {
  EXACT: 'exact',
  NEIGHBOUR: 'neighbour',
  MISSING: 'missing',
} as const satisfies Record<FitState, ColorName>;

export const ThemeNameContext = createContext<ThemeName>('workbench');

export function useScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useTheme(): Theme {
  return THEMES[useContext(ThemeNameContext)][useScheme()];
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoizeWeak((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
