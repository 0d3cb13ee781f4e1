import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TraderProfile } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatRating } from '@/utils/money';

import { SCORES } from './scores';
import { ScoreStars } from './ScoreStars';

/** The average beside one bar for each score. Renders nothing without ratings. */
export function RatingSummary({ trader }: { trader: TraderProfile }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { ratingAverage, ratingCount, scoreCounts } = trader;
  if (ratingAverage === null) {
    return null;
  }

  return (
    <Card className="flex-row items-center gap-5 p-4">
      <View className="items-center gap-1">
        <Text variant="title" tabular>
          {formatRating(ratingAverage, language)}
        </Text>
        <ScoreStars score={ratingAverage} />
        <Text variant="caption" color="muted">
          {t('ratings.count', { count: ratingCount })}
        </Text>
      </View>
      <View className="flex-1 flex-col-reverse">
        {SCORES.map((score, index) => (
          <ScoreBar key={score} score={score} count={scoreCounts[index] ?? 0} total={ratingCount} />
        ))}
      </View>
    </Card>
  );
}

function ScoreBar({ score, count, total }: { score: number; count: number; total: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('ratings.starCount', { count: score })}: ${t('ratings.count', { count })}`}
      className="flex-row items-center gap-2"
    >
      <Text variant="caption" color="muted" tabular>
        {score}
      </Text>
      <View className="h-1.5 flex-1 overflow-hidden rounded-full bg-fill">
        <View
          className="h-1.5 rounded-full bg-gold"
          style={{ width: `${(count / total) * 100}%` }}
        />
      </View>
    </View>
  );
}
