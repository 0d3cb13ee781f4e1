import { useTranslation } from 'react-i18next';

import type { ItemState } from '@/api/generated';
import { Pill } from '@/components/ui/Pill';

import { itemStateTones } from './itemStateTones';

export function ItemStatePill({ state }: { state: ItemState }) {
  const { t } = useTranslation();
  return (
    <Pill
      label={t(`common.itemState.${state}`)}
      tone={itemStateTones[state]}
      icon={state === 'rejected' ? 'alert-circle' : undefined}
    />
  );
}
