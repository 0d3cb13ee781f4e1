import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, tones } from '@/constants/tones';
import { useThemeColors } from '@/hooks/useThemeColors';
import { joinClassNames } from '@/utils/classNames';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  /** Bold lead-in, on the same line as `message`. */
  title?: string;
  message?: string;
  actions?: { label: string; onPress: () => void }[];
  children?: ReactNode;
  className?: string;
}

export function Notice({
  tone = 'neutral',
  icon = 'information-circle',
  title,
  message,
  actions,
  children,
  className,
}: NoticeProps) {
  const colors = useThemeColors();
  const { foreground, background } = tones[tone];
  return (
    <View
      className={joinClassNames('flex-row gap-2.5 rounded-control p-3', className)}
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={19} color={foreground} />
      <View className="flex-1 justify-center">
        {Boolean(title ?? message) && (
          <Text variant="secondary" color={foreground}>
            <Text variant="secondary" weight="bold" color={foreground}>
              {title}
            </Text>
            {title && message ? ` ${message}` : message}
          </Text>
        )}
        {children}
        {actions && (
          <View className="-mb-3 -mt-1 flex-row flex-wrap gap-x-5">
            {actions.map(({ label, onPress }) => (
              <TextLink key={label} label={label} onPress={onPress} color={foreground} underline />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
