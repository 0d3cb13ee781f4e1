import { createContext, useContext } from 'react';

import { type ColorScheme, type ThemeColors, themeColors } from '@/constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useThemeColors(): ThemeColors {
  return themeColors[useThemeScheme()];
}
