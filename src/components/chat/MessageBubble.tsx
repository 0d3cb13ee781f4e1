import { setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { MAX_FONT_SCALE } from '@/constants/typography';
import { joinClassNames } from '@/utils/classNames';
import { formatClockTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export type DeliveryStatus = 'sending' | 'sent' | 'read' | 'failed';

const TIME_WIDTH = 40;
const STATUS_WIDTH = 16;
const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  sending: 'time-outline',
  sent: 'checkmark',
  read: 'checkmark-done',
  failed: 'alert-circle',
};

interface MessageBubbleProps {
  body: string;
  createdAt: string;
  /** For screen readers. */
  senderName: string;
  side: 'left' | 'right';
  status?: DeliveryStatus;
}

/** Typed text, shown exactly as typed. A long press copies it. */
export function MessageBubble({ body, createdAt, senderName, side, status }: MessageBubbleProps) {
  const { t } = useTranslation();
  const isRight = side === 'right';
  const time = formatClockTime(createdAt);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const detailWidth = TIME_WIDTH * fontScale + (status ? STATUS_WIDTH : 0);
  const detailColor = isRight ? 'onPrimary' : 'muted';

  async function copyBody() {
    await setStringAsync(body);
    void selectionAsync();
    showToast(t('chat.copied'));
  }

  return (
    <Pressable
      testID="message-bubble"
      aria-label={joinDetails(`${senderName}: ${body}`, time, status && t(`chat.status.${status}`))}
      accessibilityActions={[{ name: 'longpress', label: t('chat.copy') }]}
      onAccessibilityAction={copyBody}
      onLongPress={copyBody}
      className={joinClassNames(
        'max-w-[84%] rounded-[18px] border px-3 py-2 active:opacity-80',
        isRight
          ? 'self-end rounded-br-md border-primary bg-primary'
          : 'self-start rounded-bl-md border-border bg-card',
      )}
    >
      <Text color={isRight ? 'onPrimary' : 'text'}>
        {body}
        {/* Reserves the end of the last line for the time. */}
        <View style={{ width: detailWidth, height: 1 }} />
      </Text>
      <View className="absolute bottom-2 right-3 flex-row items-center gap-0.5">
        <Text variant="micro" weight="regular" color={detailColor} tabular>
          {time}
        </Text>
        {status && <Icon name={STATUS_ICONS[status]} size={14} color={detailColor} />}
      </View>
    </Pressable>
  );
}
