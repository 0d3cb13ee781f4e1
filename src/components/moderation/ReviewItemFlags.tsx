import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ReviewItem } from '@/api/generated';
import { Notice } from '@/components/ui/Notice';

/** The automatic findings about an item. They come first, so that no scrolling hides them. */
export function ReviewItemFlags({ item }: { item: ReviewItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const positions = item.duplicatePhotos.map(({ photoIndex }) => photoIndex + 1);
  const otherItemId = item.duplicatePhotos.find((photo) => photo.otherItemId)?.otherItemId;

  return (
    <>
      {positions.length > 0 && (
        <Notice
          tone="warning"
          icon="copy-outline"
          message={t('moderation.queue.duplicate', {
            count: positions.length,
            positions: positions.join(',\u00A0'),
          })}
          actions={
            otherItemId
              ? [
                  {
                    label: t('moderation.queue.compare'),
                    onPress: () => navigation.navigate('ItemDetail', { itemId: otherItemId }),
                  },
                ]
              : undefined
          }
        />
      )}
      {item.safetySignal && (
        <Notice
          tone="warning"
          icon="warning-outline"
          message={t(`moderation.signals.${item.safetySignal}`)}
        />
      )}
    </>
  );
}
