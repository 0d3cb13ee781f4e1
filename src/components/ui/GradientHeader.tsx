import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { FocusedStatusBar } from './FocusedStatusBar';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

interface GradientHeaderProps {
  /** Text, or an element such as the logo. */
  title: ReactNode;
  action?: ReactNode;
  /** Rows under the title, inside the gutters. */
  children?: ReactNode;
  /** A full-width last row that replaces the bottom padding, such as `CategoryStrip`. */
  strip?: ReactNode;
}

/** The header of a tab screen, with the status bar inset and the offline banner. */
export function GradientHeader({ title, action, children, strip }: GradientHeaderProps) {
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  const hasTextTitle = typeof title === 'string';
  return (
    <View>
      <FocusedStatusBar onDarkSurface />
      <Gradient className="z-10 rounded-b-header" style={{ paddingTop: Math.max(insets.top, 8) }}>
        <View className={`gap-1.5 px-4 ${strip ? '' : 'pb-3.5'}`}>
          <View
            className={`min-h-11 flex-row items-center justify-between gap-x-3 ${hasTextTitle ? 'flex-wrap' : ''}`}
          >
            {hasTextTitle ? (
              <Text
                variant={isNarrow ? 'subtitle' : 'title'}
                role="heading"
                color="onPrimary"
                className="shrink"
              >
                {title}
              </Text>
            ) : (
              title
            )}
            {action}
          </View>
          {children}
        </View>
        {strip}
      </Gradient>
      <OfflineBanner underRoundedHeader />
    </View>
  );
}

interface HeaderPillProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  'aria-label'?: string;
}

/** A translucent action on the gradient. */
export function HeaderPill({ label, icon, ...props }: HeaderPillProps) {
  return (
    <Pressable
      role="button"
      className="min-h-11 shrink justify-center active:opacity-70"
      {...props}
    >
      <View className="min-h-8 flex-row items-center gap-1.5 rounded-xl bg-glass px-3 py-1">
        {icon && <Icon name={icon} size={14} color="onPrimary" />}
        <Text
          variant="caption"
          weight="semibold"
          color="onPrimary"
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
