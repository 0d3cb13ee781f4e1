import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { joinClassNames } from '@/utils/classNames';

import { TimeLeftPill } from './TimeLeftPill';

interface AuctionCountdownProps {
  endsAt: string;
  /** Omit to show only the time left. */
  offerCount?: number;
  className?: string;
}

/** The time left in an auction, beside its offer count. */
export function AuctionCountdown({ endsAt, offerCount, className }: AuctionCountdownProps) {
  const { t } = useTranslation();
  return (
    <View className={joinClassNames('flex-row flex-wrap items-center gap-1.5', className)}>
      <TimeLeftPill endsAt={endsAt} />
      {offerCount !== undefined && (
        <Pill
          tone="neutral"
          label={
            offerCount === 0
              ? t('common.item.noOffers')
              : t('common.item.offerCount', { count: offerCount })
          }
        />
      )}
    </View>
  );
}
