import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

import { type Score, SCORES } from './scores';

interface ScorePickerProps {
  value: Score | null;
  onChange: (score: Score) => void;
  starSize: number;
}

export function ScorePicker({ value, onChange, starSize }: ScorePickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('ratings.score')} className="flex-row justify-center">
      {SCORES.map((score) => (
        <Pressable
          key={score}
          role="radio"
          aria-label={t('ratings.starCount', { count: score })}
          aria-checked={score === value}
          onPress={() => {
            void Haptics.selectionAsync();
            onChange(score);
          }}
          className="min-h-11 min-w-11 items-center justify-center p-1.5 active:opacity-60"
        >
          <Icon
            name={value !== null && score <= value ? 'star' : 'star-outline'}
            size={starSize}
            color="gold"
          />
        </Pressable>
      ))}
    </View>
  );
}
