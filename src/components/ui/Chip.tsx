import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { joinClassNames } from '@/utils/classNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** Omit for a read-only chip. */
  onPress?: () => void;
  selected?: boolean;
  /** Defaults to `radio` if `selected` is set, otherwise to `button`. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  /** A 26-point element, such as a round photo. */
  leading?: ReactNode;
  /** Shares the free width of a wrapping row, in place of a fixed padding. */
  grow?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'radio',
  icon,
  leading,
  grow = false,
}: ChipProps) {
  const color = selected ? 'accent' : 'text';
  const content = (
    <View
      className={joinClassNames(
        'min-h-9 flex-row items-center gap-1.5 rounded-full border py-1',
        grow ? 'justify-center px-2' : 'pr-3.5',
        !grow && (leading ? 'pl-1' : 'pl-3.5'),
        selected ? 'border-accent bg-accent-tint' : 'border-border bg-card',
      )}
    >
      {leading}
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="secondary"
        weight="semibold"
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );

  if (!onPress) {
    return <View className="max-w-72 py-1">{content}</View>;
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      className={`py-1 active:opacity-70 ${grow ? 'min-w-11 grow' : 'max-w-72'}`}
    >
      {content}
    </Pressable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines. Otherwise the row scrolls and has its own 16-point gutters. */
  wrap?: boolean;
  className?: string;
}

export function ChipRow({ children, wrap = false, className }: ChipRowProps) {
  if (wrap) {
    return (
      <View className={joinClassNames('flex-row flex-wrap gap-x-2', className)}>{children}</View>
    );
  }
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
