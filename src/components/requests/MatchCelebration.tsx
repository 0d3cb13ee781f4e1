import { useTranslation } from 'react-i18next';

import { Celebration } from '@/components/ui/Celebration';
import { celebrationEnded } from '@/store/celebrationSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Plays above whichever screen is open when a request is accepted. */
export function MatchCelebration() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const match = useAppSelector((state) => state.celebration.visibleMatch);
  if (!match) {
    return null;
  }
  return (
    <Celebration
      key={match.matchId}
      icon="swap-horizontal"
      title={t('requests.matched')}
      message={match.itemTitles.join(' ⇄ ')}
      onDone={() => dispatch(celebrationEnded())}
    />
  );
}
