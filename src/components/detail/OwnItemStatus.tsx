import { useTranslation } from 'react-i18next';

import type { ItemState } from '@/api/generated';
import { itemStateTones } from '@/components/item/itemStateTones';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/tones';

import type { DisplayedItem } from './useDisplayedItem';

// The accent tone of the `matched` pill would read as an error in a notice.
const noticeTones: Record<ItemState, Tone> = { ...itemStateTones, matched: 'success' };

const stateIcons: Record<ItemState, IconName> = {
  pending_review: 'time',
  active: 'checkmark-circle',
  rejected: 'alert-circle',
  matched: 'swap-horizontal',
  traded: 'checkmark-done',
  withdrawn: 'eye-off',
};

/** Tells the owner what the item's state means, and why it was rejected. */
export function OwnItemStatus({ item }: { item: DisplayedItem }) {
  const { t } = useTranslation();
  const { state, rejectReason, rejectNote, pendingRequestCount } = item;

  function getMessage(): string {
    if (state === 'rejected' && rejectReason) {
      return t(`item.rejection.${rejectReason}`);
    }
    if (pendingRequestCount) {
      return t('item.status.pendingRequests', { count: pendingRequestCount });
    }
    return t(`item.status.${state}`);
  }

  return (
    <Notice
      tone={noticeTones[state]}
      icon={stateIcons[state]}
      title={`${t(`common.itemState.${state}`)}.`}
      message={getMessage()}
    >
      {state === 'rejected' && rejectNote ? (
        <Text variant="secondary" color="accent" className="mt-1">
          {t('item.status.moderatorNote', { note: rejectNote })}
        </Text>
      ) : null}
    </Notice>
  );
}
