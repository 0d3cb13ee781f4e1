import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemCard } from '@/api/generated';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { isItemEditable } from '@/utils/tradeStates';

export function AuctionMenu({ item }: { item: ItemCard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={item.title}
        actions={[
          {
            icon: 'eye-outline',
            label: t('requests.auction.viewListing'),
            onPress: () => navigation.navigate('ItemDetail', { itemId: item.id }),
          },
          isItemEditable(item) && {
            icon: 'create-outline',
            label: t('requests.auction.editListing'),
            onPress: () => navigation.navigate('ItemEditor', { itemId: item.id }),
          },
        ]}
      />
    </>
  );
}
