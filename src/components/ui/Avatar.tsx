import { View } from 'react-native';

import { getAvatarInitial } from '@/utils/text';

import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface AvatarProps {
  /** `null` for a deleted user. */
  name: string | null;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps) {
  if (!name) {
    return <IconCircle icon="person" iconColor="muted" size={size} />;
  }
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accent-tint"
      style={{ width: size, height: size }}
    >
      <Text
        weight="bold"
        color="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {getAvatarInitial(name)}
      </Text>
    </View>
  );
}
