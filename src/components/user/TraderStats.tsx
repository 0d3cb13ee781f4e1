import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatRating } from '@/utils/money';
import { joinDetails } from '@/utils/text';

interface TraderStatsProps {
  user: Pick<UserSummary, 'completedTrades' | 'ratingAverage'>;
  variant?: 'secondary' | 'caption';
}

/** `★ 4.9 · 12 trades`, or `New trader`. */
export function TraderStats({ user, variant = 'secondary' }: TraderStatsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const rating = user.ratingAverage === null ? null : formatRating(user.ratingAverage, language);
  const trades =
    user.completedTrades === 0
      ? t('common.user.newTrader')
      : t('common.user.tradeCount', { count: user.completedTrades });

  return (
    <View className="shrink flex-row items-center gap-1">
      {rating !== null && <Icon name="star" size={13} color="gold" />}
      <Text
        variant={variant}
        color="muted"
        className="shrink"
        aria-label={joinDetails(rating && t('common.user.rating', { rating }), trades)}
      >
        {joinDetails(rating, trades)}
      </Text>
    </View>
  );
}
