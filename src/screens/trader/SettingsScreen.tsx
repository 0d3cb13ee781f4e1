import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccountCard } from '@/components/account/AccountCard';
import { DeleteAccountRow } from '@/components/account/DeleteAccountRow';
import { DownloadDataRow } from '@/components/account/DownloadDataRow';
import { PreferenceRows } from '@/components/account/PreferenceRows';
import { SignOutRow } from '@/components/account/SignOutRow';
import { SupportRow } from '@/components/account/SupportRow';
import { openLegalPage } from '@/components/onboarding/openLegalPage';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useLanguage } from '@/hooks/useLanguage';
import type { RootScreenProps } from '@/navigation/types';

const LEGAL_PAGES = [
  { page: 'terms', icon: 'document-text-outline' },
  { page: 'privacy', icon: 'lock-closed-outline' },
] as const;

function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-1.5">
      <Text variant="secondary" weight="semibold" color="muted" role="heading" className="px-1">
        {title}
      </Text>
      <Card className="py-1">{children}</Card>
    </View>
  );
}

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const user = useCurrentUser();

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('settings.title')} />}
      contentClassName="gap-4 p-4"
    >
      {user && <AccountCard user={user} onPress={() => navigation.navigate('EditProfile')} />}
      <SettingsGroup title={t('settings.preferences')}>
        <MenuRow
          icon="notifications-outline"
          label={t('settings.notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <PreferenceRows />
      </SettingsGroup>
      <SettingsGroup title={t('settings.help')}>
        <MenuRow
          icon="shield-checkmark-outline"
          label={t('settings.safetyGuide')}
          onPress={() => navigation.navigate('SafetyGuide')}
        />
        <SupportRow />
        {LEGAL_PAGES.map(({ page, icon }) => (
          <MenuRow
            key={page}
            icon={icon}
            label={t(`settings.${page}`)}
            trailing={<Icon name="open-outline" size={18} color="muted" />}
            onPress={() => openLegalPage(page, language)}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title={t('settings.account')}>
        <DownloadDataRow />
        <SignOutRow />
        <DeleteAccountRow />
      </SettingsGroup>
      <Text variant="caption" color="muted" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </ScrollScreen>
  );
}
