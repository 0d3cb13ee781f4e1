import { Pressable, View } from 'react-native';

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
  /** Replaces the default horizontal padding. */
  className?: string;
}

export function SwitchRow({
  label,
  value,
  onChange,
  description,
  icon,
  className = 'px-3',
}: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      className={joinClassNames(
        'min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-70',
        className,
      )}
    >
      {icon && <IconCircle icon={icon} size={36} />}
      <RowLabel label={label} description={description} />
      <View
        className={joinClassNames(
          'h-7 w-12 justify-center rounded-full px-[3px]',
          value ? 'items-end bg-primary' : 'items-start border-[1.5px] border-muted bg-fill',
        )}
      >
        <View
          className={
            value ? 'size-[22px] rounded-full bg-on-primary' : 'size-[18px] rounded-full bg-muted'
          }
        />
      </View>
    </Pressable>
  );
}
