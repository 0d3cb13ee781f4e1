import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemCard as ItemCardData, SavedItemResponse } from '@/api/generated';
import { setItemSaved } from '@/api/savedItems';
import { ItemCard } from '@/components/item/ItemCard';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { showErrorToast } from '@/components/ui/toast';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch } from '@/store/hooks';
import { formatDate } from '@/utils/dates';

import { SaveItemButton } from './SaveItemButton';

/** Returns null for an item that can still receive a request. */
function getGoneReason({ state, auctionEndsAt }: ItemCardData, now: number) {
  if (state === 'matched' || state === 'traded') {
    return state;
  }
  if (auctionEndsAt !== null && Date.parse(auctionEndsAt) <= now) {
    return 'auctionEnded';
  }
  return state === 'active' ? null : 'unavailable';
}

export function SavedItemCard({ entry }: { entry: SavedItemResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { item } = entry;
  if (!item) {
    return <HiddenItemCard entry={entry} />;
  }

  const goneReason = getGoneReason(item, now);
  const openItem = () => navigation.navigate('ItemDetail', { itemId: item.id });
  return (
    <ItemCard
      item={item}
      onPress={item.state === 'withdrawn' ? undefined : openItem}
      action={<SaveItemButton item={item} />}
      dimmed={goneReason !== null}
      pill={goneReason && <Pill tone="card" label={t(`saved.items.gone.${goneReason}`)} />}
    />
  );
}

function HiddenItemCard({ entry }: { entry: SavedItemResponse }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  return (
    <Card className="grow">
      <View className="aspect-[8/7] w-full items-center justify-center bg-fill">
        <Icon name="eye-off-outline" size={32} color="muted" />
      </View>
      <View className="grow gap-[3px] px-2 py-2.5">
        <Text variant="label">{t('saved.items.gone.unavailable')}</Text>
        <Text variant="caption" color="muted" className="grow">
          {t('saved.items.savedOn', { date: formatDate(entry.createdAt, language) })}
        </Text>
        <TextLink
          label={t('common.remove')}
          onPress={() => void dispatch(setItemSaved(entry.itemId, false)).catch(showErrorToast)}
          className="-mb-2.5 self-start"
        />
      </View>
    </Card>
  );
}
