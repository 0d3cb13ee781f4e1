import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { SelectField } from '@/components/ui/SelectField';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { formatWeekdayDate, getDayOffset, ISTANBUL_TIME_ZONE } from '@/utils/dates';

import { addDays, MAX_AUCTION_DAYS, MIN_AUCTION_DAYS } from './auctionEnd';

const SUGGESTED_DAY_COUNTS = [MIN_AUCTION_DAYS, 3, 7, MAX_AUCTION_DAYS];

interface AuctionEndFieldProps {
  /** Any timestamp on the auction's last day. */
  value: string;
  onChange: (endDate: string) => void;
  error?: string;
}

export function AuctionEndField({ value, onChange, error }: AuctionEndFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const { Picker } = useAdapters().dateTimePicker;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View className="gap-1">
      <SelectField
        label={t('editor.trade.endDate')}
        value={formatWeekdayDate(value, language)}
        icon="calendar-outline"
        error={error}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
      {isPickerOpen && (
        <Picker
          mode="date"
          value={new Date(value)}
          timeZone={ISTANBUL_TIME_ZONE}
          minimumDate={new Date(addDays(now, MIN_AUCTION_DAYS))}
          maximumDate={new Date(addDays(now, MAX_AUCTION_DAYS))}
          accessibilityLabel={t('editor.trade.endDate')}
          onChange={(date) => onChange(date.toISOString())}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <ChipRow wrap>
        {SUGGESTED_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            grow
            label={t('editor.trade.dayCount', { count: dayCount })}
            selected={getDayOffset(value, now) === dayCount}
            onPress={() => onChange(addDays(now, dayCount))}
          />
        ))}
      </ChipRow>
    </View>
  );
}
