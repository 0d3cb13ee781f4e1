import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatNumber, formatRating } from '@/utils/money';

const TILE_CLASS_NAME = 'flex-1 items-center rounded-control bg-glass px-1 py-2';

interface ProfileStatsProps {
  user: Pick<UserSummary, 'completedTrades' | 'ratingAverage'>;
  /** Undefined while it loads. */
  activeItemCount: number | undefined;
  /** Makes each tile a button. */
  actions?: Record<'trades' | 'rating' | 'activeItems', () => void>;
}

/** Three tiles for the gradient: trades, rating and active items. */
export function ProfileStats({ user, activeItemCount, actions }: ProfileStatsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { completedTrades, ratingAverage } = user;
  return (
    <View className="flex-row gap-2">
      <StatTile
        label={t('profile.stats.trades')}
        value={formatNumber(completedTrades, language)}
        onPress={actions?.trades}
      />
      <StatTile
        label={t('profile.stats.rating')}
        value={ratingAverage === null ? null : formatRating(ratingAverage, language)}
        onPress={actions?.rating}
      />
      <StatTile
        label={t('profile.stats.activeItems')}
        value={activeItemCount === undefined ? null : formatNumber(activeItemCount, language)}
        onPress={actions?.activeItems}
      />
    </View>
  );
}

interface StatTileProps {
  label: string;
  value: string | null;
  onPress?: () => void;
}

function StatTile({ label, value, onPress }: StatTileProps) {
  const content = (
    <>
      <Text variant="heading" color="onPrimary" tabular>
        {value ?? '–'}
      </Text>
      <Text variant="caption" color="onPrimary" className="text-center">
        {label}
      </Text>
    </>
  );

  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`active:opacity-70 ${TILE_CLASS_NAME}`}>
      {content}
    </Pressable>
  ) : (
    <View accessible className={TILE_CLASS_NAME}>
      {content}
    </View>
  );
}
