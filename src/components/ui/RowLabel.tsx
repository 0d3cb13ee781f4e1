import { View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import type { FontWeight } from '@/constants/typography';

import { Text } from './Text';

interface RowLabelProps {
  label: string;
  description?: string;
  weight?: FontWeight;
  color?: ColorToken;
}

/** A label above an optional description. It fills the free width of a row. */
export function RowLabel({ label, description, weight, color }: RowLabelProps) {
  return (
    <View className="flex-1">
      <Text weight={weight} color={color}>
        {label}
      </Text>
      {description ? (
        <Text variant="secondary" color="muted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
