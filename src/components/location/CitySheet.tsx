import { useTranslation } from 'react-i18next';

import type { SheetVisibilityProps } from '@/components/ui/Sheet';
import { useCities } from '@/hooks/useCities';

import { LocationSheet } from './LocationSheet';

interface CitySheetProps extends SheetVisibilityProps {
  value: number | null;
  onSelect: (cityCode: number | null) => void;
  /** Offers `All of Turkey`, whose value is `null`. */
  allowAll?: boolean;
}

export function CitySheet({ allowAll = false, ...props }: CitySheetProps) {
  const { t } = useTranslation();
  const { cities } = useCities();
  return (
    <LocationSheet
      {...props}
      title={t('common.location.chooseCity')}
      searchPlaceholder={t('common.location.searchCities')}
      nullLabel={allowAll ? t('common.location.allTurkey') : undefined}
      options={cities.map(({ code, name }) => ({ value: code, label: name }))}
    />
  );
}
