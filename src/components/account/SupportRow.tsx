import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useGetSupportContactQuery } from '@/api/account';
import { MenuRow } from '@/components/ui/MenuRow';
import { showToast } from '@/components/ui/toast';

export function SupportRow() {
  const { t } = useTranslation();
  const contactQuery = useGetSupportContactQuery();

  async function composeEmail(): Promise<void> {
    const { email } = contactQuery.data ?? (await contactQuery.refetch().unwrap());
    // `openURL` rejects on a phone without an e-mail app.
    await openURL(`mailto:${email}`).catch(() =>
      showToast(t('settings.support.noEmailApp'), { type: 'info', detail: email }),
    );
  }

  return (
    <MenuRow
      icon="mail-outline"
      label={t('settings.support.action')}
      description={contactQuery.data?.email}
      onPress={composeEmail}
    />
  );
}
