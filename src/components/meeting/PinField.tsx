import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { Coordinates } from '@/adapters/types';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Pill } from '@/components/ui/Pill';
import { useCities } from '@/hooks/useCities';
import { useCurrentUser } from '@/hooks/useCurrentUser';

interface PinFieldProps {
  value: Coordinates | null;
  onChange: (pin: Coordinates | null) => void;
}

/** The optional pin, on a map that starts at the user's city. Empty when maps are unavailable. */
export function PinField({ value, onChange }: PinFieldProps) {
  const { t } = useTranslation();
  const { PinMap } = useAdapters();
  const city = useCities().getCity(useCurrentUser()?.cityCode);
  if (PinMap === null || city === undefined) {
    return null;
  }

  return (
    <Field label={t('meeting.form.pin')} labelDetail={t('common.optional')}>
      <View className="h-44 overflow-hidden rounded-card border border-border bg-fill">
        <PinMap
          center={city}
          pin={value}
          onPinChange={onChange}
          accessibilityLabel={t('meeting.form.pinMapLabel')}
        />
        {value ? (
          <View className="absolute right-2 top-1">
            <Chip label={t('meeting.form.removePin')} onPress={() => onChange(null)} />
          </View>
        ) : (
          <View className="pointer-events-none absolute inset-x-2 top-2 items-center">
            <Pill tone="scrim" icon="location" label={t('meeting.form.pinHint')} />
          </View>
        )}
      </View>
    </Field>
  );
}
