import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCodeMutation, useVerifyCodeMutation } from '@/api/account';
import { isApiError } from '@/api/errors';
import { CODE_LENGTH, CodeInput } from '@/components/onboarding/CodeInput';
import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { StepPanel } from '@/components/onboarding/StepPanel';
import { useCountdown } from '@/components/onboarding/useCountdown';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RichText } from '@/components/ui/RichText';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useLanguage } from '@/hooks/useLanguage';
import type { RootScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store/hooks';
import { signIn } from '@/store/sessionThunks';
import { getErrorMessage } from '@/utils/errorMessage';
import { formatIdentifier } from '@/utils/identifier';

const ICON_BY_METHOD = { email: 'mail', phone: 'chatbubble-ellipses' } as const;

export function VerifyCodeScreen({ navigation, route }: RootScreenProps<'VerifyCode'>) {
  const { identifier, resendAfterSeconds } = route.params;
  const method = identifier.includes('@') ? 'email' : 'phone';
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [requestCode] = useRequestCodeMutation();
  const [code, setCode] = useState('');
  const resendDelay = useCountdown(resendAfterSeconds);
  const lockout = useCountdown(0);
  const countdown = lockout.isRunning ? lockout : resendDelay;

  async function submitCode(completeCode: string): Promise<void> {
    const { data: tokens, error } = await verifyCode({
      codeVerification: { identifier, code: completeCode },
    });
    if (tokens) {
      await dispatch(signIn(tokens));
    } else if (isApiError(error) && error.code === 'identifier_locked') {
      setCode('');
      verification.reset();
      lockout.start(error.retryAfterSeconds ?? 0);
    } else if (isApiError(error) && error.status === 401) {
      // Any other failure keeps the code, so that Continue retries it.
      setCode('');
    }
  }

  function changeCode(changedCode: string): void {
    if (changedCode === code || verification.isLoading) {
      return;
    }
    setCode(changedCode);
    verification.reset();
    if (changedCode.length === CODE_LENGTH) {
      submitCode(changedCode).catch(showErrorToast);
    }
  }

  async function resendCode(): Promise<void> {
    const codeSent = await requestCode({
      codeRequest: { [method]: identifier, language },
    }).unwrap();
    resendDelay.start(codeSent.resendAfterSeconds);
    setCode('');
    verification.reset();
    showToast(t('onboarding.code.resent'));
  }

  return (
    <OnboardingLayout
      panel={
        <StepPanel
          step={1}
          icon={lockout.isRunning ? 'lock-closed' : ICON_BY_METHOD[method]}
          onBack={() => navigation.goBack()}
        />
      }
      title={t(lockout.isRunning ? 'onboarding.code.lockoutTitle' : 'onboarding.code.title')}
      footer={
        !lockout.isRunning && (
          <Button
            label={t('common.continue')}
            disabled={code.length < CODE_LENGTH}
            loading={verification.isLoading || verification.isSuccess}
            onPress={() => submitCode(code)}
          />
        )
      }
    >
      {lockout.isRunning ? (
        <Notice
          tone="warning"
          icon="lock-closed"
          title={t('errors.identifier_locked')}
          message={t('onboarding.code.lockoutHint')}
        />
      ) : (
        <>
          <RichText
            i18nKey="onboarding.code.sentTo"
            values={{ identifier: formatIdentifier(identifier) }}
            color="muted"
          />
          <CodeInput
            code={code}
            error={verification.error && getErrorMessage(verification.error)}
            onChange={changeCode}
          />
        </>
      )}
      <Button
        variant="text"
        size="medium"
        className="self-center"
        disabled={countdown.isRunning}
        label={
          countdown.isRunning
            ? t('onboarding.code.resendIn', { time: countdown.remainingTime })
            : t('onboarding.code.resend')
        }
        onPress={resendCode}
      />
    </OnboardingLayout>
  );
}
