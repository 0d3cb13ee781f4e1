import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCodeMutation, useVerifyCodeMutation } from '@/api/account';
import { CODE_LENGTH, CodeInput } from '@/components/onboarding/CodeInput';
import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { StepPanel } from '@/components/onboarding/StepPanel';
import { Button } from '@/components/ui/Button';
import { RichText } from '@/components/ui/RichText';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import type { RootScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store/hooks';
import { signIn } from '@/store/sessionThunks';
import { getErrorMessage } from '@/utils/errorMessage';

const MS_PER_SECOND = 1_000;

export function VerifyCodeScreen({ navigation, route }: RootScreenProps<'VerifyCode'>) {
  const { identifier, resendAfterSeconds } = route.params;
  const method = identifier.includes('@') ? 'email' : 'phone';
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [requestCode] = useRequestCodeMutation();
  const [code, setCode] = useState('');
  const now = useNow(MS_PER_SECOND);
  const [resendTime, setResendTime] = useState(now + resendAfterSeconds * MS_PER_SECOND);
  const remainingSeconds = Math.ceil((resendTime - now) / MS_PER_SECOND);

  async function submitCode(completeCode: string): Promise<void> {
    const { data: tokens } = await verifyCode({
      codeVerification: { identifier, code: completeCode },
    });
    if (tokens) {
      await dispatch(signIn(tokens));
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
    setResendTime(now + codeSent.resendAfterSeconds * MS_PER_SECOND);
    changeCode('');
    showToast(t('onboarding.code.resent'));
  }

  return (
    <OnboardingLayout
      panel={
        <StepPanel
          step={1}
          icon={method === 'email' ? 'mail' : 'chatbubble-ellipses'}
          onBack={() => navigation.goBack()}
        />
      }
      title={t('onboarding.code.title')}
      footer={
        <Button
          label={t('common.continue')}
          disabled={code.length < CODE_LENGTH}
          loading={verification.isLoading || verification.isSuccess}
          onPress={() => submitCode(code)}
        />
      }
    >
      <RichText i18nKey="onboarding.code.sentTo" values={{ identifier }} color="muted" />
      <CodeInput
        code={code}
        error={verification.error && getErrorMessage(verification.error)}
        onChange={changeCode}
      />
      <Button
        variant="text"
        size="medium"
        className="self-center"
        disabled={remainingSeconds > 0}
        label={
          remainingSeconds > 0
            ? t('onboarding.code.resendIn', { seconds: remainingSeconds })
            : t('onboarding.code.resend')
        }
        onPress={resendCode}
      />
    </OnboardingLayout>
  );
}
