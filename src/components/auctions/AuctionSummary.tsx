import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { OwnAuction } from '@/api/generated';
import { BandLabel } from '@/components/item/BandLabel';
import { Photo } from '@/components/item/Photo';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { formatDateTime } from '@/utils/dates';

import { getAuctionPhase } from './auctionPhase';
import { AuctionStatusPill } from './AuctionStatusPill';

/** The top of the owner's comparison view: the item, its deadline and the offer count. */
export function AuctionSummary({ auction, onPress }: { auction: OwnAuction; onPress: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useIsNarrowWindow();
  const phase = getAuctionPhase(auction, useNow());
  const { item, choiceEndsAt } = auction;

  return (
    <>
      <Card onPress={onPress}>
        <Photo url={item.thumbnailUrl} className={isNarrow ? 'h-20' : 'h-32'} />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2 p-3.5">
          <View className="max-w-full gap-0.5">
            <Text variant="heading" numberOfLines={2}>
              {item.title}
            </Text>
            <BandLabel band={item.band} />
          </View>
          <AuctionStatusPill auction={auction} />
        </View>
      </Card>
      {phase === 'choosing' && (
        <Notice
          tone="warning"
          icon="hourglass"
          message={t('requests.auction.choosingNotice', {
            deadline: formatDateTime(choiceEndsAt, language),
          })}
        />
      )}
      {item.offerCount > 0 && (
        <SectionHeading
          title={t('common.item.offerCount', { count: item.offerCount })}
          description={t('requests.auction.chooseHint', { count: item.offerCount })}
        />
      )}
    </>
  );
}
