import { View } from 'react-native';

import { type Tone, tones } from '@/constants/tones';
import { useThemeColors } from '@/hooks/useThemeColors';
import { joinClassNames } from '@/utils/classNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Pill({ label, tone = 'neutral', icon, className }: PillProps) {
  const colors = useThemeColors();
  const { foreground, background } = tones[tone];
  return (
    <View
      className={joinClassNames(
        'max-w-full flex-row items-center gap-1 rounded-full px-2 py-1',
        className,
      )}
      style={{ backgroundColor: colors[background] }}
    >
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
