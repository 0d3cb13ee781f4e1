import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import type { ItemCard } from '@/api/generated';
import { setItemSaved } from '@/api/savedItems';
import { IconButton } from '@/components/ui/IconButton';
import { showErrorToast } from '@/components/ui/toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useAppDispatch } from '@/store/hooks';

interface SaveItemButtonProps {
  item: Pick<ItemCard, 'id' | 'ownerId' | 'saved'>;
  /** `card` overlays a photo. `bar` is for an action bar. */
  variant?: 'card' | 'bar';
}

/** Toggles whether `item` is saved. Renders nothing for the user's own item. */
export function SaveItemButton({ item, variant = 'card' }: SaveItemButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  if (item.ownerId === user?.id) {
    return null;
  }

  // Returns no promise, because the changed heart replaces a progress indicator.
  function toggleSaved() {
    void Haptics.selectionAsync();
    dispatch(setItemSaved(item.id, !item.saved)).catch(showErrorToast);
  }

  return (
    <IconButton
      icon={item.saved ? 'heart' : 'heart-outline'}
      color={item.saved ? 'accent' : 'text'}
      label={t(item.saved ? 'saved.items.remove' : 'saved.items.add')}
      variant={variant === 'card' ? 'floatingSmall' : 'fill'}
      onPress={toggleSaved}
    />
  );
}
