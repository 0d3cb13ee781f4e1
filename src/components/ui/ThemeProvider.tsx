import { colorScheme, vars } from 'nativewind';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme, View, type ViewProps } from 'react-native';

import { getColorVariableName, type ThemeColors, themeColors } from '@/constants/colors';
import { ColorSchemeContext } from '@/hooks/useThemeColors';

function createColorVariables(colors: ThemeColors) {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([token, color]) => [getColorVariableName(token), color]),
    ),
  );
}

const colorVariables = {
  light: createColorVariables(themeColors.light),
  dark: createColorVariables(themeColors.dark),
};

interface ThemeProviderProps {
  preference: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  // Applies the preference to native views too: the keyboard, pickers and the share sheet.
  useEffect(() => {
    colorScheme.set(preference);
  }, [preference]);

  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1 bg-background" style={colorVariables[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

/** Renders its children in the light colours in both schemes, for surfaces on the gradient. */
export function LightSchemeView({ style, ...props }: ViewProps) {
  return (
    <ColorSchemeContext value="light">
      <View {...props} style={[colorVariables.light, style]} />
    </ColorSchemeContext>
  );
}
