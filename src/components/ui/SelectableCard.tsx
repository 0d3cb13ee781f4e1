import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinClassNames } from '@/utils/classNames';

import { RowLabel } from './RowLabel';
import { SelectionMark } from './SelectionMark';

interface SelectableCardProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  description?: string;
  role?: 'radio' | 'checkbox';
  /** Replaces the selection mark. `null` removes it. */
  trailing?: ReactNode;
  /** Replaces the visible label and description. `label` stays the accessible name. */
  children?: ReactNode;
  disabled?: boolean;
  className?: string;
}

export function SelectableCard({
  label,
  selected,
  onPress,
  description,
  role = 'radio',
  trailing,
  children,
  disabled = false,
  className,
}: SelectableCardProps) {
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={joinClassNames(
        'min-h-[52px] flex-row items-center gap-3 rounded-card border px-3 py-2.5 active:opacity-70',
        selected ? 'border-accent bg-accent-tint' : 'border-border bg-card',
        disabled && 'opacity-60',
        className,
      )}
    >
      {children ? (
        <View className="flex-1">{children}</View>
      ) : (
        <RowLabel label={label} description={description} weight="semibold" />
      )}
      {trailing === undefined ? (
        <SelectionMark selected={selected} shape={role === 'radio' ? 'circle' : 'square'} />
      ) : (
        trailing
      )}
    </Pressable>
  );
}
