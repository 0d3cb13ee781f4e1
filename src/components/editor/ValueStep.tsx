import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BandLabel } from '@/components/item/BandLabel';
import { FieldError } from '@/components/ui/Field';
import { Pill } from '@/components/ui/Pill';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { BANDS } from '@/constants/bands';
import { useLanguage } from '@/hooks/useLanguage';
import { formatBand } from '@/utils/money';

import { StepHeading } from './StepHeading';
import { TradeRangeNotice } from './TradeRangeNotice';
import { useItemField } from './useItemField';

export function ValueStep() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value: selectedBand, error, setValue } = useItemField('band');

  const isAdjacent = (band: number) => selectedBand !== null && Math.abs(band - selectedBand) === 1;

  return (
    <>
      <StepHeading title={t('editor.value.title')} description={t('editor.value.description')} />
      {error ? <FieldError message={error} /> : null}
      <View role="radiogroup" aria-label={t('common.band.label')} className="gap-2">
        {BANDS.map((band) => (
          <SelectableCard
            key={band}
            label={formatBand(band, language)}
            selected={band === selectedBand}
            onPress={() => setValue(band)}
            trailing={
              (selectedBand === null || band === selectedBand) && (
                <SelectionMark selected={band === selectedBand} />
              )
            }
          >
            <View className="flex-row flex-wrap items-center justify-between gap-1">
              <BandLabel band={band} variant="body" color="text" />
              {isAdjacent(band) && <Pill tone="success" label={t('editor.value.canTrade')} />}
            </View>
          </SelectableCard>
        ))}
      </View>
      {selectedBand !== null && <TradeRangeNotice band={selectedBand} />}
    </>
  );
}
