import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdrawItemMutation } from '@/api/items';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';

import type { DisplayedItem } from './useDisplayedItem';

export function WithdrawButton({ item }: { item: DisplayedItem }) {
  const { t } = useTranslation();
  const [withdrawItem] = useWithdrawItemMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function confirmWithdrawal() {
    await withdrawItem({ itemId: item.id }).unwrap();
    showToast(t('item.withdraw.done'));
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('item.withdraw.action')}
        onPress={() => setIsSheetOpen(true)}
        className="max-w-[48%]"
      />
      <ConfirmSheet
        open={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('item.withdraw.title')}
        message={t('item.withdraw.message')}
        confirmLabel={t('item.withdraw.action')}
        onConfirm={confirmWithdrawal}
      >
        {item.pendingRequestCount ? (
          <Notice
            tone="warning"
            icon="alert-circle"
            message={t('item.withdraw.closesRequests', { count: item.pendingRequestCount })}
          />
        ) : null}
      </ConfirmSheet>
    </>
  );
}
