import { View } from 'react-native';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  onGradient?: boolean;
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, onGradient = false }: CountBadgeProps) {
  if (count <= 0) {
    return null;
  }
  return (
    <View
      className={`min-h-[19px] min-w-[19px] items-center justify-center rounded-full px-1.5 ${onGradient ? 'bg-on-primary' : 'bg-primary'}`}
    >
      <Text
        variant="micro"
        weight="bold"
        color={onGradient ? 'primary' : 'onPrimary'}
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
