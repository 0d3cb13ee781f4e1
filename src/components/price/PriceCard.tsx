import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MatchSideResponse } from '@/api/generated';
import { Photo } from '@/components/item/Photo';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { joinClassNames } from '@/utils/classNames';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

interface PriceCardProps {
  side: MatchSideResponse;
  owner: 'own' | 'partner';
  /** Sets the price in smaller type. */
  compact: boolean;
  /** Marks the price as awaiting the viewer's Agreed. */
  canAgree?: boolean;
  /** Makes the card the button that edits its price. */
  onEdit?: () => void;
}

export function PriceCard({
  side: { item, price, agreed },
  owner,
  compact,
  canAgree = false,
  onEdit,
}: PriceCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useIsNarrowWindow();
  const title = t(`prices.${owner}`);
  const amount = price === null ? null : formatMoney(price, language);
  const waitingStatus = canAgree ? 'waitingForOwn' : 'notAgreed';
  const status = t(`prices.status.${agreed ? 'agreed' : amount ? waitingStatus : 'missing'}`);

  return (
    <Pressable
      testID={`price-card-${owner}`}
      role={onEdit ? 'button' : 'group'}
      aria-label={joinDetails(onEdit ? t('prices.edit') : title, amount, status)}
      disabled={!onEdit}
      onPress={onEdit}
      className={joinClassNames(
        'flex-1 justify-between gap-1.5 rounded-control border py-2.5 active:opacity-70',
        isNarrow ? 'px-2' : 'px-2.5',
        onEdit ? 'border-accent bg-card' : 'border-border bg-fill',
      )}
    >
      <View className="flex-row items-center gap-2">
        {!isNarrow && <Photo url={item.thumbnailUrl} size={36} />}
        <View className="flex-1">
          <View className="flex-row items-center justify-between gap-1">
            <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
              {title}
            </Text>
            {onEdit && <Icon name="pencil" size={14} color="accent" />}
          </View>
          <Text
            variant={compact ? 'secondary' : 'heading'}
            weight="bold"
            color={amount ? 'text' : 'muted'}
            numberOfLines={1}
            adjustsFontSizeToFit
            tabular
          >
            {amount ?? '–'}
          </Text>
        </View>
      </View>
      <IconText
        icon={agreed ? 'checkmark-circle' : 'time-outline'}
        color={agreed ? 'success' : 'muted'}
        weight={agreed ? 'semibold' : 'regular'}
      >
        {status}
      </IconText>
    </Pressable>
  );
}
