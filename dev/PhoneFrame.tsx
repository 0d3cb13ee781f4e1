import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NOTCHED_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const SMALL_PHONE_WIDTH = 320;

/** Supplies the safe-area insets of a phone, which a browser reports as zero, and hides the focus ring. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const insets = width <= SMALL_PHONE_WIDTH ? SMALL_PHONE_INSETS : NOTCHED_PHONE_INSETS;
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>
        <style>{'input, textarea { outline: none; }'}</style>
        <View style={{ flex: 1, overflow: 'hidden' }}>{children}</View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
