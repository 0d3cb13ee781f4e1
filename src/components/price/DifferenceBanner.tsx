import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { joinClassNames } from '@/utils/classNames';

import { PriceDifference } from './PriceDifference';

interface DifferenceBannerProps {
  difference: number;
  /** Replaces the line that says how the difference is paid. */
  detail?: string;
}

export function DifferenceBanner({ difference, detail }: DifferenceBannerProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const isReceiving = difference > 0;
  return (
    <View
      aria-live="polite"
      className={joinClassNames(
        'items-center rounded-card border p-3',
        isReceiving ? 'border-success-tint bg-success-tint' : 'border-border bg-background',
      )}
    >
      <PriceDifference
        difference={difference}
        variant={isNarrow ? 'heading' : 'subtitle'}
        className="text-center"
      />
      <Text variant="secondary" color={isReceiving ? 'success' : 'muted'} className="text-center">
        {detail ?? t(difference === 0 ? 'prices.summary.noCash' : 'prices.summary.cash')}
      </Text>
    </View>
  );
}
