import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuctionCountdown } from '@/components/item/AuctionCountdown';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { RowLabel } from '@/components/ui/RowLabel';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDateTime } from '@/utils/dates';

import type { DisplayedItem } from './useDisplayedItem';

/** Renders only for an auction that is active or in review. */
export function AuctionPanel({ item, isOwner }: { item: DisplayedItem; isOwner: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const isActive = item.state === 'active';
  if (item.auctionEndsAt === null || !(isActive || item.state === 'pending_review')) {
    return null;
  }

  return (
    <Card className="gap-2.5 p-3">
      <View className="flex-row items-center gap-3">
        <IconCircle icon="hammer" tone="gold" />
        <RowLabel
          weight="semibold"
          label={t('item.auction')}
          description={t('item.auctionEnd', { time: formatDateTime(item.auctionEndsAt, language) })}
        />
      </View>
      {isActive && <AuctionCountdown endsAt={item.auctionEndsAt} offerCount={item.offerCount} />}
      {isActive && isOwner && (
        <Button
          variant="tinted"
          size="medium"
          label={t('item.actions.seeOffers')}
          onPress={() => navigation.navigate('AuctionOffers', { itemId: item.id })}
        />
      )}
    </Card>
  );
}
