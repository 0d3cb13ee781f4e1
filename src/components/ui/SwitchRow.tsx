import { Switch, View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';
import { joinClassNames } from '@/utils/classNames';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { RowLabel } from './RowLabel';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  icon?: IconName;
  disabled?: boolean;
  /** Replaces the default horizontal padding. */
  className?: string;
}

export function SwitchRow({
  label,
  value,
  onChange,
  description,
  icon,
  disabled,
  className = 'px-3',
}: SwitchRowProps) {
  const colors = useThemeColors();
  return (
    <View className={joinClassNames('min-h-[52px] flex-row items-center gap-3 py-2', className)}>
      {icon && <IconCircle icon={icon} size={36} />}
      <RowLabel label={label} description={description} />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={12}
        trackColor={{ false: colors.muted, true: colors.primary }}
        thumbColor={colors.onPrimary}
      />
    </View>
  );
}
