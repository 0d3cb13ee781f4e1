import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated';
import { useGrantBadgeMutation, useRemoveBadgeMutation } from '@/api/moderation';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { TraderRow } from '@/components/user/TraderRow';

/** Removes the Secure Trader badge from a `user` who has it, and grants it otherwise. */
export function BadgeSheet({ user, ...props }: SheetVisibilityProps & { user: UserSummary }) {
  const { t } = useTranslation();
  const [grantBadge] = useGrantBadgeMutation();
  const [removeBadge] = useRemoveBadgeMutation();
  const change = user.secureTrader ? 'remove' : 'grant';

  async function handleConfirm() {
    const changeBadge = user.secureTrader ? removeBadge : grantBadge;
    await changeBadge({ userId: user.id }).unwrap();
    showToast(t(`moderation.badge.${change}.done`));
  }

  return (
    <ConfirmSheet
      {...props}
      title={t(`moderation.badge.${change}.title`)}
      message={t(`moderation.badge.${change}.message`)}
      confirmLabel={t(`moderation.badge.${change}.action`)}
      onConfirm={handleConfirm}
    >
      <TraderRow user={user} />
    </ConfirmSheet>
  );
}
