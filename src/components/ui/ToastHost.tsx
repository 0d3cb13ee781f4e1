import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { shadows } from '@/constants/shadows';
import { type Tone, tones } from '@/constants/tones';

import type { IconName } from './Icon';
import { Notice } from './Notice';
import { Text } from './Text';
import type { ToastType } from './toast';

function createToastRenderer(tone: Tone, icon: IconName) {
  return function renderToast({ text1, text2, onPress, isVisible }: ToastConfigParams<unknown>) {
    return (
      <View aria-hidden={!isVisible} className="w-full px-4">
        <Pressable
          role="alert"
          onPress={onPress}
          className="rounded-control"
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
  };
}

const toastConfig: Record<ToastType, ToastConfig[string]> = {
  success: createToastRenderer('success', 'checkmark-circle'),
  error: createToastRenderer('accent', 'alert-circle'),
  info: createToastRenderer('card', 'information-circle'),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + 8} />;
}
