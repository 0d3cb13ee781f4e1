import { View } from 'react-native';

import { joinClassNames } from '@/utils/classNames';

import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';

/** One line of small text after an icon of the same colour. */
export function IconText({
  icon,
  variant = 'caption',
  color = 'muted',
  className,
  ...textProps
}: TextProps & { icon: IconName }) {
  const isCaption = variant === 'caption';
  return (
    <View
      className={joinClassNames('flex-row items-center', isCaption ? 'gap-1' : 'gap-2', className)}
    >
      <Icon name={icon} size={isCaption ? 13 : 17} color={color} />
      <Text variant={variant} color={color} className="shrink" {...textProps} />
    </View>
  );
}
