import { type Ref, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useThemeColors } from '@/hooks/useThemeColors';

import type { ScreenProps } from './Screen';
import { ScreenFooter, useFooterKeyboardOverlap } from './ScreenFooter';

/** Space for a field's error message between the caret and the footer. */
const FOCUSED_FIELD_MARGIN = 48;

interface ScrollScreenProps extends ScreenProps {
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
  /** Replaces the default `gap-3 p-4`. */
  contentClassName?: string;
  footerBordered?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  onScroll?: ScrollViewProps['onScroll'];
}

/** A scrolling screen that keeps the focused field and the footer above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  surface = 'background',
  onRefresh,
  contentClassName = 'gap-3 p-4',
  footerBordered,
  scrollRef,
  onScroll,
  children,
}: ScrollScreenProps) {
  const colors = useThemeColors();
  const bottomInset = useBottomInset();
  const keyboardOverlap = useFooterKeyboardOverlap();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1" style={{ backgroundColor: colors[surface] }}>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        onScroll={onScroll}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
      >
        <View className={`grow ${contentClassName}`}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
          <ScreenFooter
            bordered={footerBordered}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
