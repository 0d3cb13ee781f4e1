import { View } from 'react-native';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing when `count` is 0. */
export function CountBadge({ count }: { count: number }) {
  if (count <= 0) {
    return null;
  }
  return (
    <View className="min-h-[19px] min-w-[19px] items-center justify-center rounded-full bg-primary px-1.5">
      <Text variant="micro" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
