import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

import { useThemeScheme } from '@/hooks/useThemeColors';

/** Sets the status bar's content colour while its screen is focused. */
export function FocusedStatusBar({ onDarkSurface = false }: { onDarkSurface?: boolean }) {
  const isFocused = useIsFocused();
  const scheme = useThemeScheme();
  return isFocused ? (
    <StatusBar style={onDarkSurface || scheme === 'dark' ? 'light' : 'dark'} />
  ) : null;
}
