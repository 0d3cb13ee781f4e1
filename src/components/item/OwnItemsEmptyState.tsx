import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface OwnItemsEmptyStateProps {
  isFiltered: boolean;
  variant?: 'page' | 'card';
}

export function OwnItemsEmptyState({ isFiltered, variant }: OwnItemsEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      variant={variant}
      icon="cube"
      title={t(isFiltered ? 'item.own.emptyFilter' : 'item.own.empty')}
      message={t('item.own.emptyHint')}
      action={{
        label: t('item.own.add'),
        icon: 'add',
        onPress: () => navigation.navigate('ItemEditor'),
      }}
    />
  );
}
