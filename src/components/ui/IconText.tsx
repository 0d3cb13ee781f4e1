import { useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, typeScale } from '@/constants/typography';
import { joinClassNames } from '@/utils/classNames';

import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';

/** Small text with an icon of the same colour before its first line. */
export function IconText({
  icon,
  variant = 'caption',
  color = 'muted',
  className,
  ...textProps
}: TextProps & { icon: IconName }) {
  const isCaption = variant === 'caption';
  const { fontScale } = useWindowDimensions();
  const lineHeight = typeScale[variant].lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View className={joinClassNames('flex-row items-center', className)}>
      <View className={`shrink flex-row ${isCaption ? 'gap-1' : 'gap-2'}`}>
        <View className="justify-center" style={{ height: lineHeight }}>
          <Icon name={icon} size={isCaption ? 13 : 17} color={color} />
        </View>
        <Text variant={variant} color={color} className="shrink" {...textProps} />
      </View>
    </View>
  );
}
