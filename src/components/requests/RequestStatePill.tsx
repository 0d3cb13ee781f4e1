import { useTranslation } from 'react-i18next';

import type { RequestState } from '@/api/generated';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/tones';

const toneByState: Record<RequestState, Tone> = {
  pending: 'gold',
  accepted: 'success',
  declined: 'accent',
  withdrawn: 'neutral',
  expired: 'neutral',
};

export function RequestStatePill({ state }: { state: RequestState }) {
  const { t } = useTranslation();
  return <Pill label={t(`requests.state.${state}`)} tone={toneByState[state]} />;
}
