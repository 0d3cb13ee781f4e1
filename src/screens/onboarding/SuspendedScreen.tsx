import { useTranslation } from 'react-i18next';

import { recheckSuspension } from '@/api/moderation';
import { DeleteAccountRow } from '@/components/account/DeleteAccountRow';
import { DownloadDataRow } from '@/components/account/DownloadDataRow';
import { SignOutRow } from '@/components/account/SignOutRow';
import { SupportRow } from '@/components/account/SupportRow';
import { SanctionPage } from '@/components/moderation/SanctionPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showToast } from '@/components/ui/toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useAppDispatch } from '@/store/hooks';

export function SuspendedScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const suspension = useCurrentUser()?.suspension ?? null;

  async function handleRecheck() {
    if (await dispatch(recheckSuspension())) {
      showToast(t('moderation.suspended.stillSuspended'), { type: 'info' });
    }
  }

  return (
    <SanctionPage
      icon="ban"
      title={t('moderation.suspended.title')}
      message={t('moderation.suspended.message')}
      sanction={suspension}
      footer={
        <Button
          label={t('moderation.suspended.checkAgain')}
          variant="secondary"
          onPress={handleRecheck}
        />
      }
    >
      <Card className="py-1">
        <SupportRow />
        <DownloadDataRow />
        <SignOutRow />
        <DeleteAccountRow />
      </Card>
    </SanctionPage>
  );
}
