import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchRatings, MatchResponse, RatingResponse } from '@/api/generated';
import { useGetMatchRatingsQuery } from '@/api/ratings';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { joinClassNames } from '@/utils/classNames';
import { formatDate } from '@/utils/dates';
import { getTraderName } from '@/utils/traderName';

import { RateTradeSheet } from './RateTradeSheet';
import { ScorePicker } from './ScorePicker';
import type { Score } from './scores';
import { ScoreStars } from './ScoreStars';

interface RateTradeCardProps {
  match: MatchResponse;
  className?: string;
}

/** Asks for a rating of a completed trade, and then shows both scores. */
export function RateTradeCard({ match, className }: RateTradeCardProps) {
  const { t } = useTranslation();
  const [score, setScore] = useState<Score | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { currentData: ratings } = useGetMatchRatingsQuery(
    { matchId: match.id },
    { skip: match.state !== 'completed' },
  );
  if (!ratings || !(ratings.canRate || ratings.given || ratings.received)) {
    return null;
  }

  return (
    <Card className={joinClassNames('gap-1.5 p-3', className)}>
      {ratings.canRate && (
        <View className="-mb-1.5">
          <Text weight="semibold" className="text-center">
            {t('ratings.prompt', { name: getTraderName(match.partner.user, t) })}
          </Text>
          <ScorePicker
            value={isSheetOpen ? score : null}
            starSize={28}
            onChange={(pickedScore) => {
              setScore(pickedScore);
              setIsSheetOpen(true);
            }}
          />
        </View>
      )}
      <ScoreLine label={t('ratings.given')} rating={ratings.given} />
      <ScoreLine label={t('ratings.received')} rating={ratings.received} />
      <PublicationHint {...ratings} />
      {score !== null && (
        <RateTradeSheet
          open={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          match={match}
          score={score}
          onScoreChange={setScore}
        />
      )}
    </Card>
  );
}

function ScoreLine({ label, rating }: { label: string; rating: RatingResponse | null }) {
  if (!rating) {
    return null;
  }
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="label" className="shrink">
        {label}
      </Text>
      <ScoreStars score={rating.score} size={17} />
    </View>
  );
}

function PublicationHint({ given, received }: MatchRatings) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  if (!given || received || Date.parse(given.visibleAt) <= now) {
    return null;
  }
  const date = formatDate(given.visibleAt, language).replace(/ /g, '\u00A0');
  return <IconText icon="eye-off-outline">{t('ratings.hiddenUntil', { date })}</IconText>;
}
