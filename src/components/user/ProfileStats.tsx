import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatNumber, formatRating } from '@/utils/money';

interface ProfileStatsProps {
  user: Pick<UserSummary, 'completedTrades' | 'ratingAverage'>;
  /** Undefined while it loads. */
  activeItemCount: number | undefined;
}

/** Three tiles for the gradient: trades, rating and active items. */
export function ProfileStats({ user, activeItemCount }: ProfileStatsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { completedTrades, ratingAverage } = user;
  return (
    <View className="flex-row gap-2">
      <StatTile label={t('profile.stats.trades')} value={formatNumber(completedTrades, language)} />
      <StatTile
        label={t('profile.stats.rating')}
        value={ratingAverage === null ? null : formatRating(ratingAverage, language)}
      />
      <StatTile
        label={t('profile.stats.activeItems')}
        value={activeItemCount === undefined ? null : formatNumber(activeItemCount, language)}
      />
    </View>
  );
}

function StatTile({ label, value }: { label: string; value: string | null }) {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-1 items-center rounded-control bg-glass px-1 py-1.5">
      <Text variant="heading" color="onPrimary" tabular>
        {value ?? t('profile.stats.none')}
      </Text>
      <Text variant="caption" color="onPrimary" className="text-center">
        {label}
      </Text>
    </View>
  );
}
