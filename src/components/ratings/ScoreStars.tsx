import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useLanguage } from '@/hooks/useLanguage';
import { formatNumber } from '@/utils/money';

import { SCORES } from './scores';

function getStarIcon(position: number, score: number): IconName {
  const roundedScore = Math.round(score * 2) / 2;
  if (roundedScore >= position) {
    return 'star';
  }
  return roundedScore > position - 1 ? 'star-half' : 'star-outline';
}

/** Shows a score or an average, to the nearest half star. */
export function ScoreStars({ score, size = 14 }: { score: number; size?: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.user.rating', { rating: formatNumber(score, language) })}
      className="flex-row gap-0.5"
    >
      {SCORES.map((position) => (
        <Icon key={position} name={getStarIcon(position, score)} size={size} color="gold" />
      ))}
    </View>
  );
}
