import { useTranslation } from 'react-i18next';

import type { ItemCard } from '@/api/generated';
import { EmptyState } from '@/components/ui/EmptyState';

interface NoOfferOptionsProps {
  target: ItemCard;
  onAddItem: () => void;
}

export function NoOfferOptions({ target, onAddItem }: NoOfferOptionsProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      variant="card"
      icon="cube-outline"
      title={t('requests.picker.emptyTitle')}
      message={t(target.openToAll ? 'requests.picker.emptyOpen' : 'requests.picker.emptyWanted')}
      action={{ label: t('navigation.addItem'), icon: 'add', onPress: onAddItem }}
    />
  );
}
