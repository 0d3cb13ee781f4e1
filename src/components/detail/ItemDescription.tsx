import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BandLabel } from '@/components/item/BandLabel';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { IconText } from '@/components/ui/IconText';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TraderRow } from '@/components/user/TraderRow';
import { useCategories } from '@/hooks/useCategories';
import { useCities } from '@/hooks/useCities';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { AuctionPanel } from './AuctionPanel';
import { OwnItemStatus } from './OwnItemStatus';
import { UnavailableNotice } from './UnavailableNotice';
import type { DisplayedItem } from './useDisplayedItem';

/** Everything under an item's photos. A card lacks the description, the fit and the owner. */
export function ItemDescription({ item, isOwner }: { item: DisplayedItem; isOwner: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { getCategoryName, getCategoryIcon } = useCategories();
  const { formatLocation } = useCities();
  const { state, owner, mutualFitItem } = item;

  return (
    <>
      <View className="gap-1.5">
        <Text variant="secondary" color="muted">
          {joinDetails(
            getCategoryName(item.categoryId),
            t(`item.condition.${item.condition}`),
            formatLocation(item.cityCode, item.district),
          )}
        </Text>
        <Text variant="title" role="heading">
          {item.title}
        </Text>
        <BandLabel band={item.band} variant="button" />
      </View>
      {isOwner && <OwnItemStatus item={item} />}
      {!isOwner && state !== 'active' && <UnavailableNotice itemId={item.id} state={state} />}
      <AuctionPanel item={item} isOwner={isOwner} />
      {item.description ? (
        <Text color="muted" selectable>
          {item.description}
        </Text>
      ) : null}
      <Field label={t(isOwner ? 'item.youWant' : 'item.wantsInReturn')}>
        <ChipRow wrap className="-my-1">
          {item.openToAll && <Chip icon="swap-horizontal" label={t('common.item.openToAll')} />}
          {item.wantedCategoryIds.map((id) => (
            <Chip key={id} icon={getCategoryIcon(id)} label={getCategoryName(id)} />
          ))}
        </ChipRow>
      </Field>
      {mutualFitItem && state === 'active' && (
        <Notice
          tone="success"
          icon="sparkles"
          title={t('item.mutualFitTitle')}
          message={t('item.mutualFit', {
            ownCategory: getCategoryName(mutualFitItem.categoryId),
            ownTitle: mutualFitItem.title,
            category: getCategoryName(item.categoryId),
          })}
        />
      )}
      {owner && !isOwner && (
        <>
          <TraderRow
            user={owner}
            onPress={() => navigation.navigate('TraderProfile', { userId: owner.id })}
          />
          <Notice icon="shield-checkmark" message={t('item.safetyTip')} />
        </>
      )}
      {owner && item.publishedAt !== null && (
        <IconText icon="calendar-outline">
          {t('item.listedOn', { date: formatDate(item.publishedAt, language) })}
        </IconText>
      )}
    </>
  );
}
