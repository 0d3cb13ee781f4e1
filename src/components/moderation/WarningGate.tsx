import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';

import type { SanctionResponse } from '@/api/generated';
import { useAcknowledgeWarningMutation } from '@/api/moderation';
import { SupportRow } from '@/components/account/SupportRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useIsOnline } from '@/hooks/useIsOnline';

import { SanctionPage } from './SanctionPage';

interface WarningGateProps {
  warning: SanctionResponse | null;
  /** Stays mounted under the warning, so that no typed text is lost. */
  children: ReactNode;
}

/** Covers the app until the user acknowledges `warning`. */
export function WarningGate({ warning, children }: WarningGateProps) {
  // Acknowledging needs a connection, and an offline user may need the meeting screen.
  const isOnline = useIsOnline();
  const visibleWarning = isOnline ? warning : null;
  return (
    <View className="flex-1">
      <View className="flex-1" aria-hidden={visibleWarning !== null}>
        {children}
      </View>
      {visibleWarning && <WarningPage warning={visibleWarning} />}
    </View>
  );
}

function WarningPage({ warning }: { warning: SanctionResponse }) {
  const { t } = useTranslation();
  const [acknowledgeWarning] = useAcknowledgeWarningMutation();

  useEffect(() => Keyboard.dismiss(), []);
  useHardwareBack(true, () => BackHandler.exitApp());

  return (
    <View
      role="alertdialog"
      aria-label={t('moderation.warning.title')}
      className="absolute inset-0"
    >
      <SanctionPage
        icon="warning"
        title={t('moderation.warning.title')}
        message={t('moderation.warning.message')}
        sanction={warning}
        footer={
          <Button
            label={t('moderation.warning.acknowledge')}
            onPress={() => acknowledgeWarning({ warningId: warning.id }).unwrap()}
          />
        }
      >
        <Notice tone="warning" icon="alert-circle" message={t('moderation.warning.consequence')} />
        <Card className="py-1">
          <SupportRow />
        </Card>
      </SanctionPage>
    </View>
  );
}
