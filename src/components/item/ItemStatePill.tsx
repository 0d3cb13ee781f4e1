import { useTranslation } from 'react-i18next';

import type { ItemState } from '@/api/generated';
import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/tones';

const stateTones: Record<ItemState, Tone> = {
  pending_review: 'warning',
  active: 'success',
  rejected: 'accent',
  matched: 'accent',
  traded: 'neutral',
  withdrawn: 'neutral',
};

export function ItemStatePill({ state }: { state: ItemState }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`common.itemState.${state}`)}
      tone={stateTones[state]}
      icon={state === 'rejected' ? 'alert-circle' : undefined}
    />
  );
}
