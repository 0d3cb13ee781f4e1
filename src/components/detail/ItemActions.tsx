import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RequestTradeAction } from '@/components/requests/RequestTradeAction';
import { SaveItemButton } from '@/components/saved/SaveItemButton';
import { Button } from '@/components/ui/Button';
import type { RootScreenProps } from '@/navigation/types';

import { OwnerActions } from './OwnerActions';
import type { DisplayedItem } from './useDisplayedItem';
import { useOwnMatchId } from './useOwnMatchId';

/** The action bar for a party to the item's trade, for its owner, or for any other user. */
export function ItemActions({ item, isOwner }: { item: DisplayedItem; isOwner: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'ItemDetail'>['navigation']>();
  const matchId = useOwnMatchId(item.id);

  if (matchId !== undefined) {
    return (
      <Button
        icon="chatbubbles-outline"
        label={t('requests.openChat')}
        onPress={() => navigation.navigate('Chat', { matchId }, { pop: true })}
      />
    );
  }
  return (
    <View className="flex-row gap-2.5">
      {isOwner ? (
        <OwnerActions item={item} />
      ) : (
        <>
          <SaveItemButton item={item} variant="bar" />
          <RequestTradeAction item={item} />
        </>
      )}
    </View>
  );
}
