import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { shadows } from '@/constants/shadows';
import { type Tone, tones } from '@/constants/tones';

import type { IconName } from './Icon';
import { Notice } from './Notice';
import { HEADER_BAR_HEIGHT } from './ScreenHeader';
import { Text } from './Text';
import type { ToastType } from './toast';

interface ToastCardProps extends ToastConfigParams<unknown> {
  tone: Tone;
  icon: IconName;
}

function ToastCard({ tone, icon, text1, text2, onPress, isVisible }: ToastCardProps) {
  // The toast stays under the header's buttons. `topOffset` would be read only once, in `Toast.show`.
  const marginTop = useSafeAreaInsets().top + HEADER_BAR_HEIGHT + 8;
  return (
    <View aria-hidden={!isVisible} className="w-full px-4" style={{ marginTop }}>
      <Pressable
        role="alert"
        onPress={onPress}
        className="overflow-hidden rounded-control border border-border bg-card"
        style={shadows.floating}
      >
        <Notice tone={tone} icon={icon} title={text1}>
          {text2 ? (
            <Text variant="secondary" color={tones[tone].foreground}>
              {text2}
            </Text>
          ) : null}
        </Notice>
      </Pressable>
    </View>
  );
}

const toastConfig: Record<ToastType, ToastConfig[string]> = {
  success: (params) => <ToastCard {...params} tone="success" icon="checkmark-circle" />,
  error: (params) => <ToastCard {...params} tone="accent" icon="alert-circle" />,
  info: (params) => <ToastCard {...params} tone="card" icon="information-circle" />,
};

export function ToastHost() {
  return <Toast config={toastConfig} topOffset={0} />;
}
