import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { RootScreenProps } from '@/navigation/types';

import { RelistButton } from './RelistButton';
import type { DisplayedItem } from './useDisplayedItem';
import { WithdrawButton } from './WithdrawButton';

/** The buttons that the item's state allows its owner, for a row. */
export function OwnerActions({ item }: { item: DisplayedItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'ItemDetail'>['navigation']>();
  const openEditor = () => navigation.navigate('ItemEditor', { itemId: item.id });

  switch (item.state) {
    case 'matched':
    case 'traded':
      return (
        <Button
          icon="chatbubbles-outline"
          label={t('item.actions.openMessages')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Messages' })}
          className="flex-1"
        />
      );
    case 'withdrawn':
      return (
        <>
          <Button variant="secondary" label={t('common.edit')} onPress={openEditor} />
          <RelistButton item={item} />
        </>
      );
    default:
      return (
        <>
          <WithdrawButton item={item} />
          <Button
            label={t(item.state === 'rejected' ? 'item.actions.resubmit' : 'common.edit')}
            onPress={openEditor}
            className="flex-1"
          />
        </>
      );
  }
}
