import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchResponse } from '@/api/generated';
import { Celebration } from '@/components/ui/Celebration';
import { useLanguage } from '@/hooks/useLanguage';
import { formatPriceDifference } from '@/utils/money';

/** Plays once when the match becomes locked or completed while its chat is open. */
export function TradeCelebration({ match: { state, priceDifference } }: { match: MatchResponse }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [celebratedState, setCelebratedState] = useState(state);
  const handleDone = () => setCelebratedState(state);

  if (state === celebratedState) {
    return null;
  }
  if (state === 'locked' && priceDifference !== null) {
    return (
      <Celebration
        icon="lock-closed"
        title={t('prices.locked.title')}
        message={formatPriceDifference(priceDifference, language)}
        onDone={handleDone}
      />
    );
  }
  return (
    state === 'completed' && (
      <Celebration
        icon="checkmark-done"
        title={t('chat.completion.completed')}
        message={t('chat.completion.celebration')}
        onDone={handleDone}
      />
    )
  );
}
