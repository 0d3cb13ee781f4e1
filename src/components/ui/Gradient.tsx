import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';
import { joinClassNames } from '@/utils/classNames';

/** A view with the brand gradient as its background. */
export function Gradient({ children, className, ...props }: ViewProps) {
  const colors = useThemeColors();
  return (
    <View className={joinClassNames('overflow-hidden', className)} {...props}>
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={{ x: 0, y: 0.2 }}
        end={{ x: 1, y: 0.8 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
