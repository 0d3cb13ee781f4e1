import { useTranslation } from 'react-i18next';

import type { SheetVisibilityProps } from '@/components/ui/Sheet';
import { useCities } from '@/hooks/useCities';

import { LocationSheet } from './LocationSheet';

interface DistrictSheetProps extends SheetVisibilityProps {
  cityCode: number | null;
  value: string | null;
  onSelect: (district: string | null) => void;
  /** The label of the `null` option. Defaults to `All districts`. */
  nullLabel?: string;
}

export function DistrictSheet({ cityCode, nullLabel, ...props }: DistrictSheetProps) {
  const { t } = useTranslation();
  const { getCity } = useCities();
  const districts = getCity(cityCode)?.districts ?? [];
  return (
    <LocationSheet
      {...props}
      title={t('common.location.chooseDistrict')}
      searchPlaceholder={t('common.location.searchDistricts')}
      nullLabel={nullLabel ?? t('common.location.allDistricts')}
      options={districts.map((district) => ({ value: district, label: district }))}
    />
  );
}
