import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ErrorCode, ItemCard, OfferOption } from '@/api/generated';
import { ItemRow } from '@/components/item/ItemRow';
import { DividedList } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useCategories } from '@/hooks/useCategories';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBand } from '@/utils/money';

/** The picker shows these items as pending requests instead. */
const PENDING_CODES: ErrorCode[] = ['request_duplicate', 'request_reverse_pending'];

interface RefusedOptionsProps {
  options: OfferOption[];
  target: ItemCard;
  initiallyExpanded: boolean;
}

/** The user's items that cannot be offered for `target`, each with its reason. */
export function RefusedOptions({ options, target, initiallyExpanded }: RefusedOptionsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getCategoryName } = useCategories();
  const [isExpanded, setIsExpanded] = useState(initiallyExpanded);
  const refusals = options.flatMap(({ item, refusalCode }) =>
    refusalCode && !PENDING_CODES.includes(refusalCode) ? [{ item, refusalCode }] : [],
  );

  function describeRefusal(refusalCode: ErrorCode): string {
    switch (refusalCode) {
      case 'band_incompatible':
        return t('requests.picker.bandIncompatible', { band: formatBand(target.band, language) });
      case 'category_mismatch':
        return t('requests.picker.categoryMismatch', {
          categories: target.wantedCategoryIds.map(getCategoryName).join(', '),
        });
      default:
        return t(`errors.${refusalCode}`);
    }
  }

  if (refusals.length === 0) {
    return null;
  }
  return (
    <View>
      <View className="flex-row items-center justify-between gap-3">
        <IconText icon="information-circle-outline" variant="secondary" className="shrink">
          {t('requests.picker.refusedCount', { count: refusals.length })}
        </IconText>
        <TextLink
          label={t(isExpanded ? 'requests.picker.hide' : 'requests.picker.seeWhy')}
          className="items-end"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <DividedList>
          {refusals.map(({ item, refusalCode }) => (
            <ItemRow key={item.id} item={item} className="px-3 py-2.5">
              <Text variant="caption" color="warning">
                {describeRefusal(refusalCode)}
              </Text>
            </ItemRow>
          ))}
        </DividedList>
      )}
    </View>
  );
}
