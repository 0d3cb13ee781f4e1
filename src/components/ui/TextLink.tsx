import { Pressable } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { joinClassNames } from '@/utils/classNames';

import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorToken;
  underline?: boolean;
  className?: string;
}

/** A small text action with no horizontal padding and a 44-point touch target. */
export function TextLink({
  label,
  onPress,
  color = 'accent',
  underline = false,
  className,
}: TextLinkProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={joinClassNames('min-h-11 min-w-11 justify-center active:opacity-60', className)}
    >
      <Text
        variant="secondary"
        weight="semibold"
        color={color}
        className={underline ? 'underline' : undefined}
      >
        {label}
      </Text>
    </Pressable>
  );
}
