import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemCard } from '@/api/generated';
import { useRelistItemMutation } from '@/api/items';
import { addDays, computeAuctionEnd, DEFAULT_AUCTION_DAYS } from '@/components/editor/auctionEnd';
import { AuctionEndField } from '@/components/editor/AuctionEndField';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { showToast } from '@/components/ui/toast';

/** Relists a direct item at once. An auction first takes its new end date. */
export function RelistButton({ item }: { item: ItemCard }) {
  const { t } = useTranslation();
  const [relistItem] = useRelistItemMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [endDate, setEndDate] = useState(() => addDays(new Date(), DEFAULT_AUCTION_DAYS));

  async function submitRelisting(auctionEndsAt: string | null) {
    const { state } = await relistItem({ itemId: item.id, relisting: { auctionEndsAt } }).unwrap();
    showToast(t(state === 'active' ? 'item.relist.done' : 'editor.submitted'));
  }

  return (
    <>
      <Button
        label={t('item.relist.action')}
        onPress={() => (item.mode === 'auction' ? setIsSheetOpen(true) : submitRelisting(null))}
        className="flex-1"
      />
      <ConfirmSheet
        open={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('item.relist.title')}
        confirmLabel={t('item.relist.action')}
        onConfirm={() => submitRelisting(computeAuctionEnd(endDate, new Date()))}
      >
        <AuctionEndField value={endDate} onChange={setEndDate} />
      </ConfirmSheet>
    </>
  );
}
