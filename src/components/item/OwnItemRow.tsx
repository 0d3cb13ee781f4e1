import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemCard } from '@/api/generated';
import { IconText } from '@/components/ui/IconText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { formatTimeLeft } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { ItemRow } from './ItemRow';
import { ItemStatePill } from './ItemStatePill';

export function OwnItemRow({ item }: { item: ItemCard }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const statePill = <ItemStatePill state={item.state} />;

  return (
    <ItemRow
      item={item}
      className="px-3 py-2.5"
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      trailing={!isNarrow && statePill}
    >
      {item.state === 'active' && item.auctionEndsAt !== null && (
        <IconText icon="hammer-outline">
          {joinDetails(
            formatTimeLeft(item.auctionEndsAt, language),
            t('common.item.offerCount', { count: item.offerCount }),
          )}
        </IconText>
      )}
      {isNarrow && <View className="items-start pt-0.5">{statePill}</View>}
    </ItemRow>
  );
}
