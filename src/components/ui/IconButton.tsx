import { ActivityIndicator, Pressable, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { shadows } from '@/constants/shadows';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useThemeColors } from '@/hooks/useThemeColors';
import { joinClassNames } from '@/utils/classNames';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

const variants = {
  plain: { className: 'size-11', color: 'text', iconSize: 24 },
  floating: { className: 'size-10 rounded-full bg-card', color: 'text', iconSize: 21 },
  floatingSmall: { className: 'size-8 rounded-full bg-card', color: 'text', iconSize: 18 },
  glass: { className: 'size-[46px] rounded-full bg-glass', color: 'onPrimary', iconSize: 21 },
  primary: { className: 'size-[46px] rounded-full bg-primary', color: 'onPrimary', iconSize: 22 },
  fill: { className: 'size-[52px] rounded-control bg-fill', color: 'text', iconSize: 23 },
} satisfies Record<string, { className: string; color: ColorToken; iconSize: number }>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof variants;
  color?: ColorToken;
  badgeCount?: number;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  disabled = false,
  className,
  testID,
}: IconButtonProps) {
  const colors = useThemeColors();
  const { run, isPending } = useAsyncAction(onPress);
  const appearance = variants[variant];
  const iconColor = color ?? appearance.color;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={run}
      testID={testID}
      className={joinClassNames(
        'min-h-11 min-w-11 items-center justify-center active:opacity-60',
        className,
      )}
    >
      <View
        className={joinClassNames(
          'items-center justify-center',
          appearance.className,
          disabled && 'opacity-40',
        )}
        style={variant.startsWith('floating') && shadows.control}
      >
        {isPending ? (
          <ActivityIndicator color={colors[iconColor]} />
        ) : (
          <Icon name={icon} size={appearance.iconSize} color={iconColor} />
        )}
      </View>
      <View className="absolute -right-0.5 -top-0.5">
        <CountBadge count={badgeCount} onGradient={variant === 'glass'} />
      </View>
    </Pressable>
  );
}
