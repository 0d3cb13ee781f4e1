import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteMeMutation } from '@/api/account';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FeatureRow } from '@/components/ui/FeatureRow';
import { MenuRow } from '@/components/ui/MenuRow';
import { showToast } from '@/components/ui/toast';
import { useAppDispatch } from '@/store/hooks';
import { clearSession } from '@/store/sessionThunks';

const CONSEQUENCES = [
  { name: 'data', icon: 'trash-outline', tone: 'accent' },
  { name: 'trades', icon: 'swap-horizontal', tone: 'warning' },
  { name: 'messages', icon: 'chatbubble-outline', tone: 'neutral' },
] as const;

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deleteMe] = useDeleteMeMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteAccount(): Promise<void> {
    await deleteMe().unwrap();
    await dispatch(clearSession());
    showToast(t('settings.deletion.done'));
  }

  return (
    <>
      <MenuRow
        icon="trash-outline"
        label={t('settings.deletion.action')}
        destructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        open={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        cancelLabel={t('settings.deletion.keep')}
        onConfirm={deleteAccount}
      >
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <FeatureRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`settings.deletion.${name}.title`)}
            description={t(`settings.deletion.${name}.description`)}
          />
        ))}
      </ConfirmSheet>
    </>
  );
}
