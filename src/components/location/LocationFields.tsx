import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/SelectField';
import { useCities } from '@/hooks/useCities';

import { CitySheet } from './CitySheet';
import { DistrictSheet } from './DistrictSheet';
import { changeCity, type LocationValue } from './locationValue';

interface LocationFieldsProps {
  value: LocationValue;
  onChange: (value: LocationValue) => void;
  /** For filters: `null` means all of Turkey, or all districts. */
  allowAll?: boolean;
  cityError?: string;
}

/** The city and district fields with their sheets. */
export function LocationFields({
  value,
  onChange,
  allowAll = false,
  cityError,
}: LocationFieldsProps) {
  const { t } = useTranslation();
  const { getCityName } = useCities();
  const [openSheet, setOpenSheet] = useState<'city' | 'district' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SelectField
        label={t('common.location.city')}
        icon="location-outline"
        value={getCityName(value.cityCode)}
        placeholder={t(allowAll ? 'common.location.allTurkey' : 'common.location.chooseCity')}
        error={cityError}
        onPress={() => setOpenSheet('city')}
      />
      <SelectField
        label={t('common.location.district')}
        labelDetail={allowAll ? undefined : t('common.optional')}
        icon="map-outline"
        value={value.district}
        placeholder={t(
          allowAll ? 'common.location.allDistricts' : 'common.location.chooseDistrict',
        )}
        disabled={value.cityCode === null}
        onPress={() => setOpenSheet('district')}
      />
      <CitySheet
        open={openSheet === 'city'}
        onClose={closeSheet}
        allowAll={allowAll}
        value={value.cityCode}
        onSelect={(cityCode) => onChange(changeCity(value, cityCode))}
      />
      <DistrictSheet
        open={openSheet === 'district'}
        onClose={closeSheet}
        cityCode={value.cityCode}
        nullLabel={allowAll ? undefined : t('common.location.noDistrict')}
        value={value.district}
        onSelect={(district) => onChange({ ...value, district })}
      />
    </>
  );
}
