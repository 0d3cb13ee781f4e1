import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

const STEPS = [1, 2, 3] as const;

interface StepPanelProps {
  step: (typeof STEPS)[number];
  icon: IconName;
  onBack: () => unknown;
}

export function StepPanel({ step, icon, onBack }: StepPanelProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <View className="items-center gap-2 px-1.5 py-1">
      <View className="flex-row items-center self-stretch pr-11">
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          color="onPrimary"
          onPress={onBack}
        />
        <View
          accessible
          role="group"
          aria-label={t('common.stepProgress', { step, total: STEPS.length })}
          className="flex-1 flex-row justify-center gap-1.5"
        >
          {STEPS.map((barStep) => (
            <View
              key={barStep}
              className="h-1 w-8 rounded-full bg-on-primary"
              style={{ opacity: barStep <= step ? 1 : 0.3 }}
            />
          ))}
        </View>
      </View>
      {!isShortWindow && (
        <View className="mb-6 size-[88px] items-center justify-center rounded-full bg-glass">
          <Icon name={icon} size={44} color="goldOnGradient" />
        </View>
      )}
    </View>
  );
}
