import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '@/utils/errorMessage';

export type ToastType = 'success' | 'error' | 'info';

interface ToastOptions {
  type?: ToastType;
  detail?: string;
  onPress?: () => void;
}

export function showToast(
  message: string,
  { type = 'success', detail, onPress }: ToastOptions = {},
): void {
  Toast.show({
    type,
    text1: message,
    text2: detail,
    visibilityTime: type === 'error' ? 6000 : 4000,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { type: 'error' });
}
