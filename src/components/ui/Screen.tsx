import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useThemeColors } from '@/hooks/useThemeColors';

import { ScreenFooter, useFooterKeyboardOverlap } from './ScreenFooter';

export interface ScreenProps {
  header?: ReactNode;
  /** Content of the fixed action bar, which stays above the keyboard. */
  footer?: ReactNode;
  surface?: 'background' | 'card';
  children: ReactNode;
}

/** A screen whose body does its own scrolling, such as a list. The body shrinks for the keyboard. */
export function Screen({ header, footer, surface = 'background', children }: ScreenProps) {
  const colors = useThemeColors();
  const keyboardOverlap = useFooterKeyboardOverlap();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-keyboardOverlap}
      style={{ flex: 1, backgroundColor: colors[surface] }}
    >
      {header}
      <View className="flex-1">{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}
