import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TraderProfile } from '@/api/generated';
import { BlockSheet } from '@/components/blocks/BlockSheet';
import { ComplaintSheet } from '@/components/complaints/ComplaintSheet';
import { BadgeSheet } from '@/components/moderation/BadgeSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useSheetSubject } from '@/hooks/useSheetSubject';
import { getTraderName } from '@/utils/traderName';

interface TraderMenuProps {
  trader: TraderProfile;
  onBlocked: () => void;
}

export function TraderMenu({ trader, onBlocked }: TraderMenuProps) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'menu' | 'complaint' | 'block' | null>(null);
  const closeSheet = () => setSheet(null);
  const isModerator = useCurrentUser()?.role === 'moderator';
  const badgeSheet = useSheetSubject<TraderProfile>();

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setSheet('menu')}
      />
      <ActionSheet
        open={sheet === 'menu'}
        onClose={closeSheet}
        title={getTraderName(trader, t)}
        actions={[
          isModerator && {
            icon: 'shield-checkmark-outline',
            label: t(`moderation.badge.${trader.secureTrader ? 'remove' : 'grant'}.action`),
            onPress: () => badgeSheet.openSheet(trader),
          },
          {
            icon: 'flag-outline',
            label: t('complaints.complain'),
            onPress: () => setSheet('complaint'),
          },
          {
            icon: 'ban-outline',
            label: t('ratings.profile.block'),
            destructive: true,
            onPress: () => setSheet('block'),
          },
        ]}
      />
      <ComplaintSheet
        open={sheet === 'complaint'}
        onClose={closeSheet}
        subject={{ targetUserId: trader.id }}
      />
      <BlockSheet
        open={sheet === 'block'}
        onClose={closeSheet}
        user={trader}
        onBlocked={onBlocked}
      />
      {badgeSheet.subject && <BadgeSheet {...badgeSheet.visibility} user={badgeSheet.subject} />}
    </>
  );
}
