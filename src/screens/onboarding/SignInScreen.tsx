import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetSignInMethodsQuery, useRequestCodeMutation } from '@/api/account';
import { isApiError } from '@/api/errors';
import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { openLegalPage } from '@/components/onboarding/openLegalPage';
import { WelcomePanel } from '@/components/onboarding/WelcomePanel';
import { Button } from '@/components/ui/Button';
import { RichText } from '@/components/ui/RichText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { TextField } from '@/components/ui/TextField';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLanguage } from '@/hooks/useLanguage';
import type { RootScreenProps } from '@/navigation/types';
import { getErrorMessage } from '@/utils/errorMessage';

const METHODS = ['phone', 'email'] as const;

const INPUT_PROPS_BY_METHOD = {
  phone: { prefix: '+90', placeholder: '5XX XXX XX XX', inputMode: 'tel', autoComplete: 'tel' },
  email: { icon: 'mail-outline', inputMode: 'email', autoComplete: 'email' },
} as const;

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const methodsQuery = useGetSignInMethodsQuery();
  const isPhoneAvailable = methodsQuery.data?.phone ?? true;
  const [requestCode] = useRequestCodeMutation();
  const [chosenMethod, setChosenMethod] = useState<(typeof METHODS)[number]>('phone');
  const [identifiers, setIdentifiers] = useState({ phone: '', email: '' });
  const [error, setError] = useState<unknown>();
  const method = isPhoneAvailable ? chosenMethod : 'email';

  // The server alone validates and normalizes identifiers; its error code names the cause.
  const sendCode = useAsyncAction(async () => {
    const identifier = identifiers[method].trim();
    if (identifier === '') {
      setError({ code: `${method}_invalid` });
      return;
    }
    const result = await requestCode({ codeRequest: { [method]: identifier, language } });
    if (result.data) {
      navigation.navigate('VerifyCode', result.data);
    } else if (isApiError(result.error) && result.error.code === 'code_resend_too_soon') {
      // The code that was sent moments ago is still valid.
      const resendAfterSeconds = result.error.retryAfterSeconds ?? 0;
      navigation.navigate('VerifyCode', { identifier, resendAfterSeconds });
    } else {
      setError(result.error);
    }
  });

  return (
    <OnboardingLayout
      panel={<WelcomePanel />}
      title={t('onboarding.signIn.title')}
      footer={
        <>
          <Button
            label={t('onboarding.signIn.sendCode')}
            disabled={methodsQuery.isLoading}
            loading={sendCode.isPending}
            onPress={sendCode.run}
          />
          <RichText
            i18nKey="onboarding.signIn.privacy"
            variant="caption"
            color="muted"
            className="py-1.5 text-center"
            onLinkPress={() => openLegalPage('privacy', language)}
          />
        </>
      }
    >
      {methodsQuery.isLoading ? (
        <SkeletonGroup className="gap-4">
          <Skeleton className="h-11 rounded-control" />
          <Skeleton className="h-[52px] rounded-control" />
        </SkeletonGroup>
      ) : (
        <>
          {isPhoneAvailable && (
            <SegmentedControl
              options={METHODS.map((value) => ({
                value,
                label: t(`onboarding.signIn.${value}.tab`),
              }))}
              value={method}
              onChange={(value) => {
                setChosenMethod(value);
                setError(undefined);
              }}
            />
          )}
          <TextField
            key={method}
            label={t(`onboarding.signIn.${method}.label`)}
            hideLabel
            placeholder={t(`onboarding.signIn.${method}.label`)}
            hint={t(`onboarding.signIn.${method}.hint`)}
            error={error ? getErrorMessage(error) : undefined}
            value={identifiers[method]}
            onChangeText={(text) => {
              setIdentifiers({ ...identifiers, [method]: text });
              setError(undefined);
            }}
            onSubmitEditing={sendCode.run}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            {...INPUT_PROPS_BY_METHOD[method]}
          />
        </>
      )}
    </OnboardingLayout>
  );
}
