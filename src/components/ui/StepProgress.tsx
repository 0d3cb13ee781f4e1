import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinClassNames } from '@/utils/classNames';

import { Text } from './Text';

interface StepProgressProps {
  labels: readonly string[];
  currentIndex: number;
  className?: string;
}

export function StepProgress({ labels, currentIndex, className }: StepProgressProps) {
  const { t } = useTranslation();
  const position = t('common.stepProgress', { step: currentIndex + 1, total: labels.length });
  return (
    <View
      accessible
      role="group"
      aria-label={`${position}: ${labels[currentIndex]}`}
      className={joinClassNames('flex-row gap-1', className)}
    >
      {labels.map((label, index) => (
        <View key={label} className="flex-1 gap-1">
          <View
            className={`h-1 rounded-full ${index <= currentIndex ? 'bg-primary' : 'bg-border'}`}
          />
          <Text
            variant="caption"
            weight={index === currentIndex ? 'semibold' : 'regular'}
            color={index === currentIndex ? 'accent' : 'muted'}
            numberOfLines={1}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
