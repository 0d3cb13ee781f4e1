import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

/** Shown to a user without an active item: asks for one, or says that it is in review. */
export function FirstItemCard({ inReviewCount }: { inReviewCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (inReviewCount > 0) {
    return (
      <EmptyState
        variant="card"
        tone="warning"
        icon="hourglass"
        title={t('home.inReview.title', { count: inReviewCount })}
        message={t('home.inReview.message')}
        action={{
          label: t('home.inReview.action', { count: inReviewCount }),
          variant: 'secondary',
          onPress: () => navigation.navigate('MyItems', { state: 'pending_review' }),
        }}
      />
    );
  }
  return (
    <EmptyState
      variant="card"
      icon="camera"
      title={t('home.firstItem.title')}
      message={t('home.firstItem.message')}
      action={{
        label: t('navigation.addItem'),
        icon: 'add',
        onPress: () => navigation.navigate('ItemEditor'),
      }}
    />
  );
}
