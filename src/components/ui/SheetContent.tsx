import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from './Card';
import { Text } from './Text';

/** Height of the backdrop that stays visible above the tallest sheet. */
const TOP_MARGIN = 40;

export interface SheetContentProps {
  title?: string;
  subtitle?: string;
  /** Fixed between the title and the scrolling body, such as a search field. */
  header?: ReactNode;
  /** Fixed under the scrolling body and above the keyboard: buttons and text fields. */
  footer?: ReactNode;
  /** Keeps the maximum height, for a body whose length changes while the user types. */
  fullHeight?: boolean;
  /** `false` disables the pan gesture and hides its handle. */
  draggable?: boolean;
  children?: ReactNode;
}

export function SheetContent({
  title,
  subtitle,
  header,
  footer,
  fullHeight = false,
  draggable = true,
  children,
  onClose,
}: SheetContentProps & { onClose: () => void }) {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = windowHeight - insets.top - TOP_MARGIN - keyboardHeight;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="gap-3"
      style={{
        maxHeight,
        height: fullHeight ? maxHeight : undefined,
        paddingBottom: Math.max(keyboardHeight > 0 ? 0 : insets.bottom, 16),
      }}
    >
      <View
        className={`mt-2.5 h-[5px] w-10 self-center rounded-full ${draggable ? 'bg-border' : ''}`}
      />
      {title ? (
        <View className="gap-0.5 px-4">
          <Text variant="subtitle" role="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
      ) : null}
      {header ? <View className="px-4">{header}</View> : null}
      {children ? <SheetBody hasFooter={Boolean(footer)}>{children}</SheetBody> : null}
      {footer ? <View className="gap-3 px-4">{footer}</View> : null}
    </View>
  );
}

/** Draws a divider above the footer while the content overflows. */
function SheetBody({ hasFooter, children }: { hasFooter: boolean; children: ReactNode }) {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const hasDivider = hasFooter && contentHeight > viewportHeight + 1;
  return (
    <View className="shrink grow">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View className={`gap-3 px-4 ${hasDivider ? 'pb-3' : ''}`}>{children}</View>
      </ScrollView>
      {hasDivider && <Divider className="absolute inset-x-0 bottom-0" />}
    </View>
  );
}
