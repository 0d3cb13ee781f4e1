import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlaceCheckQuery } from '@/api/meetings';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconText } from '@/components/ui/IconText';
import { TextField } from '@/components/ui/TextField';
import { PLACE_KINDS, type PlaceKind } from '@/constants/placeKinds';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { PrivatePlaceWarning } from './MeetingWarnings';
import { isPlaceNameValid } from './proposalSchema';

interface PlaceFieldProps {
  value: string;
  onChange: (placeName: string) => void;
  error?: string;
}

/** The place name, with examples of public places and the server's private-place check. */
export function PlaceField({ value, onChange, error }: PlaceFieldProps) {
  const { t } = useTranslation();
  const [kind, setKind] = useState<PlaceKind | null>(null);
  const placeName = useDebouncedValue(value.trim());
  const canCheck = isPlaceNameValid(placeName);
  // `data` is the previous name's result until the next arrives, so the warning does not flicker.
  const { data: check } = usePlaceCheckQuery({ placeName }, { skip: !canCheck });

  return (
    <View className="gap-1.5">
      <TextField
        label={t('meeting.form.place')}
        icon="location-outline"
        placeholder={t(kind ? `meeting.placeKinds.${kind}.example` : 'meeting.form.placeExample')}
        value={value}
        onChangeText={onChange}
        error={error}
        autoCapitalize="sentences"
        autoComplete="off"
        returnKeyType="done"
      />
      {canCheck && check?.isPrivatePlace && <PrivatePlaceWarning />}
      <ChipRow className="-mx-4">
        {PLACE_KINDS.map(({ name, icon }) => (
          <Chip
            key={name}
            label={t(`meeting.placeKinds.${name}.label`)}
            icon={icon}
            selected={name === kind}
            onPress={() => setKind(name === kind ? null : name)}
          />
        ))}
      </ChipRow>
      {kind && (
        <IconText icon="bulb-outline" variant="secondary" aria-live="polite">
          {t(`meeting.placeKinds.${kind}.tip`)}
        </IconText>
      )}
    </View>
  );
}
