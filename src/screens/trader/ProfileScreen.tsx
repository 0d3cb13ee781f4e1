import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { accountApi, useGetMeQuery } from '@/api/account';
import { DeleteAccountRow } from '@/components/account/DeleteAccountRow';
import { ProfileHeader } from '@/components/account/ProfileHeader';
import { OwnItemsSection } from '@/components/item/OwnItemsSection';
import { formatNewItemCount } from '@/components/saved/formatNewItemCount';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNewSearchResultCount } from '@/hooks/useNewSearchResultCount';
import type { TabScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store/hooks';

const LINKS = [
  { route: 'TradeHistory', icon: 'time-outline', labelKey: 'profile.history.title' },
  { route: 'Saved', icon: 'heart-outline', labelKey: 'profile.saved' },
  { route: 'BlockedUsers', icon: 'ban-outline', labelKey: 'profile.blockedUsers' },
  { route: 'Settings', icon: 'settings-outline', labelKey: 'settings.title' },
] as const;

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const newItemCount = useNewSearchResultCount();
  const newItemsLabel = newItemCount > 0 ? formatNewItemCount(newItemCount, t) : undefined;
  // Refetches on each visit, because a rating can become public without an event.
  const { refetch } = useGetMeQuery(undefined, {
    skip: !useIsFocused() || !user,
    refetchOnMountOrArgChange: true,
  });

  function refreshProfile() {
    dispatch(accountApi.util.invalidateTags(['OwnItems', 'SavedSearches']));
    return refetch();
  }

  return (
    <ScrollScreen header={user && <ProfileHeader user={user} />} onRefresh={refreshProfile}>
      <OwnItemsSection />
      <Card className="py-1">
        {LINKS.map(({ route, icon, labelKey }) => (
          <MenuRow
            key={route}
            icon={icon}
            label={t(labelKey)}
            value={route === 'Saved' ? newItemsLabel : undefined}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        <DeleteAccountRow />
      </Card>
    </ScrollScreen>
  );
}
