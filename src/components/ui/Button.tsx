import { ActivityIndicator, Pressable, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useThemeColors } from '@/hooks/useThemeColors';
import { joinClassNames } from '@/utils/classNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const variants = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-fill', color: 'text' },
  tinted: { className: 'bg-accent-tint', color: 'accent' },
  text: { className: '', color: 'accent' },
  disabled: { className: 'bg-fill', color: 'muted' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  /** A returned promise shows progress and blocks further presses until it settles. */
  onPress: () => unknown;
  variant?: Exclude<keyof typeof variants, 'disabled'>;
  size?: 'large' | 'medium';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  className?: string;
  'aria-label'?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  className,
  ...props
}: ButtonProps) {
  const colors = useThemeColors();
  const { run, isPending } = useAsyncAction(onPress);
  const isBusy = loading || isPending;
  const appearance = variants[disabled ? 'disabled' : variant];
  const isLarge = size === 'large';

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={run}
      className={joinClassNames(
        'items-center justify-center rounded-control py-1.5 active:opacity-70',
        isLarge ? 'min-h-[52px] px-5' : 'min-h-11 px-4',
        appearance.className,
        className,
      )}
      {...props}
    >
      <View className="max-w-full flex-row items-center gap-2" style={{ opacity: isBusy ? 0 : 1 }}>
        {icon && <Icon name={icon} size={isLarge ? 20 : 18} color={appearance.color} />}
        <Text
          variant={isLarge ? 'button' : 'label'}
          color={appearance.color}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
      {isBusy && (
        <View className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={colors[appearance.color]} />
        </View>
      )}
    </Pressable>
  );
}
