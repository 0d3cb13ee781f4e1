import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemCard as ItemCardData } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SecureTraderBadge } from '@/components/user/SecureTraderBadge';
import { useCities } from '@/hooks/useCities';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { useWantedLabel } from '@/hooks/useWantedLabel';
import { formatAge } from '@/utils/dates';

import { BandLabel } from './BandLabel';
import { BandMeter } from './BandMeter';
import { Photo } from './Photo';
import { TimeLeftPill } from './TimeLeftPill';

type CardItem = Pick<
  ItemCardData,
  | 'title'
  | 'band'
  | 'thumbnailUrl'
  | 'openToAll'
  | 'wantedCategoryIds'
  | 'auctionEndsAt'
  | 'cityCode'
  | 'district'
  | 'publishedAt'
  | 'mutualFit'
> & { ownerSecureTrader?: boolean };

interface ItemCardProps {
  item: CardItem;
  onPress?: () => void;
  /** A control over the top right corner, such as the save button. */
  action?: ReactNode;
  /** Replaces the auction and mutual-fit pills. */
  pill?: ReactNode;
  /** Fades the photo of an item that is gone. */
  dimmed?: boolean;
}

/** The card of two-column item grids. */
export function ItemCard({ item, onPress, action, pill, dimmed = false }: ItemCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getCityName } = useCities();
  const wantedLabel = useWantedLabel(item);
  const isNarrow = useIsNarrowWindow();
  const secureTraderBadge = item.ownerSecureTrader && <SecureTraderBadge iconOnly />;

  return (
    <View className="grow">
      <Card onPress={onPress} className="grow">
        <Photo url={item.thumbnailUrl} className="aspect-[8/7] w-full">
          {dimmed && <View className="absolute inset-0 bg-scrim" />}
          {isNarrow && (
            <View className="absolute left-2 top-3 h-6 flex-row items-center gap-1 rounded-full bg-card px-2">
              <BandMeter band={item.band} />
              {secureTraderBadge}
            </View>
          )}
          <View className="absolute bottom-2 left-2 right-0.5 items-start gap-1">
            {pill ?? (
              <>
                {item.mutualFit && (
                  <Pill
                    tone="success"
                    icon="sparkles"
                    label={t(isNarrow ? 'item.mutualFitShort' : 'common.item.mutualFit')}
                  />
                )}
                {item.auctionEndsAt ? (
                  <TimeLeftPill icon="hammer" endsAt={item.auctionEndsAt} />
                ) : null}
              </>
            )}
          </View>
        </Photo>
        <View className="grow gap-[3px] px-2 py-2.5">
          <View className="grow">
            <Text variant="label" numberOfLines={isNarrow ? 2 : 1}>
              {item.title}
            </Text>
          </View>
          <BandLabel band={item.band} hideMeter={isNarrow} />
          <IconText icon="swap-horizontal" numberOfLines={1}>
            {isNarrow && item.openToAll ? t('item.openToAllShort') : wantedLabel}
          </IconText>
          <View className="flex-row items-center gap-1">
            <View className="flex-1 flex-row items-center gap-[3px]">
              <IconText icon="location-outline" numberOfLines={1} className="shrink">
                {item.district ?? getCityName(item.cityCode)}
              </IconText>
              {item.publishedAt !== null && (
                <Text variant="caption" color="muted" className="shrink-0">
                  {`· ${formatAge(item.publishedAt, language)}`}
                </Text>
              )}
            </View>
            {!isNarrow && secureTraderBadge}
          </View>
        </View>
      </Card>
      <View className="absolute right-0.5 top-0.5">{action}</View>
    </View>
  );
}
