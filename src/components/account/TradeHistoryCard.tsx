import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemSummary, MatchResponse } from '@/api/generated';
import { Photo } from '@/components/item/Photo';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TraderName } from '@/components/user/TraderName';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

function TradedItemRow({ label, item }: { label: string; item: ItemSummary }) {
  return (
    <View className="flex-row items-center gap-3">
      <Photo url={item.thumbnailUrl} size={48} />
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text weight="semibold" numberOfLines={2}>
          {item.title}
        </Text>
      </View>
    </View>
  );
}

function CashOutcomePill({ difference }: { difference: number }) {
  const { t } = useTranslation();
  const amount = formatMoney(Math.abs(difference), useLanguage());
  const cashKey = difference > 0 ? 'profile.history.received' : 'profile.history.paid';
  return (
    <View className="self-start">
      <Pill
        tone={difference > 0 ? 'success' : 'neutral'}
        icon={difference === 0 ? 'swap-horizontal' : 'cash-outline'}
        label={difference === 0 ? t('common.difference.even') : t(cashKey, { amount })}
      />
    </View>
  );
}

interface TradeHistoryCardProps {
  match: MatchResponse;
  onPress: () => void;
}

export function TradeHistoryCard({ match, onPress }: TradeHistoryCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { own, partner, priceDifference } = match;
  const state = match.state === 'completed' ? 'completed' : 'cancelled';

  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-2 border-b border-border px-3 py-2.5">
        <Avatar name={partner.user.displayName} size={28} />
        <TraderName user={partner.user} />
        <Text variant="secondary" color="muted" className="ml-auto shrink-0">
          {match.closedAt && formatDate(match.closedAt, language)}
        </Text>
        <Icon name="chevron-forward" size={16} color="muted" />
      </View>
      <View className="gap-2.5 p-3">
        <TradedItemRow label={t(`profile.history.${state}.ownItem`)} item={own.item} />
        <TradedItemRow label={t(`profile.history.${state}.partnerItem`)} item={partner.item} />
        {state === 'completed' && priceDifference !== null && (
          <CashOutcomePill difference={priceDifference} />
        )}
      </View>
    </Card>
  );
}

export function TradeHistorySkeleton() {
  const itemRow = (
    <View className="flex-row items-center gap-3">
      <Skeleton className="size-12 rounded-xl" />
      <Skeleton className="h-3.5 w-1/2 rounded-full" />
    </View>
  );
  const card = (
    <Card className="gap-2.5 p-3">
      <Skeleton className="mb-3 h-6 w-1/3 rounded-full" />
      {itemRow}
      {itemRow}
      <Skeleton className="h-6 w-2/5 rounded-full" />
    </Card>
  );
  return (
    <SkeletonGroup className="gap-3">
      {card}
      {card}
    </SkeletonGroup>
  );
}
