import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionThunks';

export function SignOutRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <MenuRow
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        open={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        onConfirm={() => dispatch(signOut())}
      />
    </>
  );
}
