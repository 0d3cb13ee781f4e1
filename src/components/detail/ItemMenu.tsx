import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemDetail } from '@/api/generated';
import { BlockSheet } from '@/components/blocks/BlockSheet';
import { ComplaintSheet } from '@/components/complaints/ComplaintSheet';
import { RejectItemSheet } from '@/components/moderation/RejectItemSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** The overflow menu of another user's item, with the sheets that it opens. */
export function ItemMenu({ item, open, onClose }: SheetVisibilityProps & { item: ItemDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReject = useCurrentUser()?.role === 'moderator' && item.state === 'active';
  const [openSheet, setOpenSheet] = useState<'complaint' | 'block' | 'rejection' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ActionSheet
        open={open}
        onClose={onClose}
        actions={[
          {
            icon: 'flag-outline',
            label: t('item.complain'),
            onPress: () => setOpenSheet('complaint'),
          },
          {
            icon: 'ban-outline',
            label: t('item.block'),
            destructive: true,
            onPress: () => setOpenSheet('block'),
          },
          canReject && {
            icon: 'shield-half-outline',
            label: t('item.rejectLive'),
            destructive: true,
            onPress: () => setOpenSheet('rejection'),
          },
        ]}
      />
      <ComplaintSheet
        open={openSheet === 'complaint'}
        onClose={closeSheet}
        subject={{ targetUserId: item.ownerId, itemId: item.id }}
      />
      <BlockSheet
        open={openSheet === 'block'}
        onClose={closeSheet}
        user={item.owner}
        onBlocked={() => navigation.goBack()}
      />
      <RejectItemSheet open={openSheet === 'rejection'} onClose={closeSheet} item={item} />
    </>
  );
}
