import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMeMutation } from '@/api/account';
import { isApiError } from '@/api/errors';
import { ProfileFields } from '@/components/account/ProfileFields';
import { type Profile, useProfileForm } from '@/components/account/useProfileForm';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { RootScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [updateMe, { isSuccess: isSaved }] = useUpdateMeMutation();
  const [reservedName, setReservedName] = useState<string>();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  async function saveProfile(profile: Profile): Promise<void> {
    const { error } = await updateMe({ profileUpdate: profile });
    if (isApiError(error) && error.code === 'display_name_reserved') {
      setReservedName(profile.displayName);
    } else if (error) {
      showErrorToast(error);
    } else {
      showToast(t('profile.edit.saved'));
    }
  }

  const form = useProfileForm({
    initialValues: {
      displayName: user?.displayName ?? '',
      cityCode: user?.cityCode ?? null,
      district: user?.district ?? null,
      ageGroup: user?.isMinor ? 'minor' : 'adult',
    },
    reservedName,
    onSubmit: saveProfile,
  });

  usePreventRemove(form.dirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  // Leaves in an effect, because `usePreventRemove` must first render with `isSaved`.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return (
    <ScrollScreen
      surface="card"
      contentClassName="gap-4 p-4"
      header={<ScreenHeader title={t('profile.edit.title')} />}
      footer={<Button label={t('common.save')} disabled={!form.dirty} onPress={form.submitForm} />}
    >
      <ProfileFields form={form} />
      <Notice icon="location-outline" message={t('profile.edit.locationHint')} />
      <ConfirmSheet
        open={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        title={t('profile.edit.discardTitle')}
        confirmLabel={t('profile.edit.discard')}
        cancelLabel={t('profile.edit.keepEditing')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    </ScrollScreen>
  );
}
