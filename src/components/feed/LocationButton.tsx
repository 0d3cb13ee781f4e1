import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { CitySheet } from '@/components/location/CitySheet';
import { DistrictSheet } from '@/components/location/DistrictSheet';
import { changeCity, type LocationValue } from '@/components/location/locationValue';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCities } from '@/hooks/useCities';

interface LocationButtonProps {
  value: LocationValue;
  onChange: (value: LocationValue) => void;
}

/** Shows the location on the gradient, and picks a city and then one of its districts. */
export function LocationButton({ value, onChange }: LocationButtonProps) {
  const { t } = useTranslation();
  const { formatLocation } = useCities();
  const [openSheet, setOpenSheet] = useState<'city' | 'district' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const location =
    value.cityCode === null
      ? t('common.location.allTurkey')
      : formatLocation(value.cityCode, value.district) || t('common.location.city');

  function handleSelectCity(cityCode: number | null) {
    onChange(changeCity(value, cityCode));
    setOpenSheet(cityCode === null ? null : 'district');
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('home.changeLocation', { location })}
        onPress={() => setOpenSheet('city')}
        className="min-h-11 shrink flex-row items-center gap-1 active:opacity-70"
      >
        <Icon name="location" size={16} color="onPrimary" />
        <Text variant="label" color="onPrimary" numberOfLines={1} className="shrink">
          {location}
        </Text>
        <Icon name="chevron-down" size={16} color="onPrimary" />
      </Pressable>
      <CitySheet
        open={openSheet === 'city'}
        onClose={closeSheet}
        allowAll
        value={value.cityCode}
        onSelect={handleSelectCity}
      />
      <DistrictSheet
        open={openSheet === 'district'}
        onClose={closeSheet}
        cityCode={value.cityCode}
        value={value.district}
        onSelect={(district) => onChange({ cityCode: value.cityCode, district })}
      />
    </>
  );
}
