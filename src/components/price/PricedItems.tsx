import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchResponse, MatchSideResponse } from '@/api/generated';
import { Photo } from '@/components/item/Photo';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatMoney } from '@/utils/money';

function PricedItem({ side: { item, price }, label }: { side: MatchSideResponse; label: string }) {
  const language = useLanguage();
  return (
    <View className="flex-row items-center gap-2.5">
      <Photo url={item.thumbnailUrl} size={40} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="secondary" color="muted">
            {label}
          </Text>
          <Text weight="bold" tabular>
            {price === null ? '–' : formatMoney(price, language)}
          </Text>
        </View>
        <Text numberOfLines={2}>{item.title}</Text>
      </View>
    </View>
  );
}

/** Both items of a match with their prices, the viewer's first. */
export function PricedItems({ match }: { match: MatchResponse }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      <PricedItem side={match.own} label={t('prices.locked.ownItem')} />
      <PricedItem side={match.partner} label={t('prices.locked.partnerItem')} />
    </View>
  );
}
