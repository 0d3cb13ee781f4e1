import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useThemeColors } from '@/hooks/useThemeColors';

import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { RowLabel } from './RowLabel';
import { Text } from './Text';

export interface MenuRowProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  description?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  destructive?: boolean;
  /** Replaces the chevron. `null` removes it. */
  trailing?: ReactNode;
}

export function MenuRow({
  icon,
  label,
  onPress,
  description,
  value,
  destructive = false,
  trailing,
}: MenuRowProps) {
  const colors = useThemeColors();
  const { run, isPending } = useAsyncAction(onPress);
  const accessory =
    trailing === undefined ? <Icon name="chevron-forward" size={18} color="muted" /> : trailing;

  return (
    <Pressable
      role="button"
      aria-busy={isPending}
      disabled={isPending}
      onPress={run}
      className="min-h-[50px] flex-row items-center gap-3 px-3 py-[7px] active:opacity-60"
    >
      <IconCircle icon={icon} tone={destructive ? 'accent' : 'neutral'} size={36} />
      <RowLabel label={label} description={description} color={destructive ? 'accent' : 'text'} />
      {value ? (
        <Text variant="secondary" color="muted" numberOfLines={1} className="max-w-[40%]">
          {value}
        </Text>
      ) : null}
      {isPending ? <ActivityIndicator color={colors.muted} /> : accessory}
    </Pressable>
  );
}
