import { useTranslation } from 'react-i18next';

import type { ItemState } from '@/api/generated';
import { Notice } from '@/components/ui/Notice';

import { useOwnMatchId } from './useOwnMatchId';

interface UnavailableNoticeProps {
  itemId: string;
  state: Exclude<ItemState, 'active'>;
}

/** Says why another user's item takes no requests, which may be the viewer's own trade. */
export function UnavailableNotice({ itemId, state }: UnavailableNoticeProps) {
  const { t } = useTranslation();
  const isOwnTrade = useOwnMatchId(itemId) !== undefined;
  return isOwnTrade && (state === 'matched' || state === 'traded') ? (
    <Notice tone="success" icon="swap-horizontal" message={t(`item.ownTrade.${state}`)} />
  ) : (
    <Notice tone="warning" message={t(`item.unavailable.${state}`)} />
  );
}
