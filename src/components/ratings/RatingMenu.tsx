import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RatingResponse } from '@/api/generated';
import { ComplaintSheet } from '@/components/complaints/ComplaintSheet';
import { RemoveCommentSheet } from '@/components/moderation/RemoveCommentSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentUser } from '@/hooks/useCurrentUser';

interface RatingMenuProps {
  rating: RatingResponse;
  raterId: string;
  ratedUserId: string;
}

/** The options of another user's rating. Renders nothing for the user's own. */
export function RatingMenu({ rating, raterId, ratedUserId }: RatingMenuProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [sheet, setSheet] = useState<'menu' | 'complaint' | 'removeComment' | null>(null);
  const closeSheet = () => setSheet(null);
  if (!user || user.id === raterId) {
    return null;
  }

  const canModerate = user.role === 'moderator' && user.id !== ratedUserId;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        color="muted"
        label={t('ratings.options')}
        onPress={() => setSheet('menu')}
      />
      <ActionSheet
        open={sheet === 'menu'}
        onClose={closeSheet}
        title={t('ratings.options')}
        actions={[
          {
            icon: 'flag-outline',
            label: t('ratings.complain'),
            onPress: () => setSheet('complaint'),
          },
          canModerate &&
            rating.comment !== null && {
              icon: 'trash-outline',
              label: t('moderation.removeComment.action'),
              destructive: true,
              onPress: () => setSheet('removeComment'),
            },
        ]}
      />
      <ComplaintSheet
        open={sheet === 'complaint'}
        onClose={closeSheet}
        subject={{ targetUserId: raterId, ratingId: rating.id }}
      />
      <RemoveCommentSheet
        open={sheet === 'removeComment'}
        onClose={closeSheet}
        ratingId={rating.id}
      />
    </>
  );
}
