import { useTranslation } from 'react-i18next';

import type { ItemState } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/tones';

import type { DisplayedItem } from './useDisplayedItem';

const appearances: Record<ItemState, { tone: Tone; icon: IconName }> = {
  pending_review: { tone: 'warning', icon: 'time' },
  active: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'accent', icon: 'alert-circle' },
  matched: { tone: 'accent', icon: 'swap-horizontal' },
  traded: { tone: 'neutral', icon: 'checkmark-done' },
  withdrawn: { tone: 'neutral', icon: 'eye-off' },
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
      {...appearances[state]}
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
