import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { PriceDifference } from './PriceDifference';

export function DifferenceBanner({ difference, detail }: { difference: number; detail: string }) {
  const isReceiving = difference > 0;
  return (
    <View
      aria-live="polite"
      className={`items-center rounded-card p-3 ${isReceiving ? 'bg-success-tint' : 'bg-fill'}`}
    >
      <PriceDifference difference={difference} variant="subtitle" className="text-center" />
      <Text variant="secondary" color={isReceiving ? 'success' : 'muted'} className="text-center">
        {detail}
      </Text>
    </View>
  );
}
