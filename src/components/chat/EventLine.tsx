import { View } from 'react-native';

import type { MessageResponse } from '@/api/generated';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/colors';
import { useLanguage } from '@/hooks/useLanguage';

import { describeMessage } from './describeMessage';

function getAppearance({ data }: MessageResponse): { icon: IconName; color: ColorToken } {
  switch (data?.type) {
    case 'agreement_changed':
      return data.agreed
        ? { icon: 'checkmark-circle', color: 'success' }
        : { icon: 'arrow-undo-outline', color: 'muted' };
    case 'prices_locked':
      return { icon: 'lock-closed', color: 'success' };
    case 'meeting_changed':
      return { icon: 'calendar-outline', color: 'muted' };
    case 'completion_marked':
      return { icon: 'checkmark-done', color: 'success' };
    case 'trade_cancelled':
      return { icon: 'close-circle', color: 'accent' };
    default:
      return { icon: 'pricetag-outline', color: 'muted' };
  }
}

interface EventLineProps {
  message: MessageResponse;
  /** Null when the viewer caused the event. */
  senderName: string | null;
}

/** A trade event as a centred line, which typed text cannot imitate. */
export function EventLine({ message, senderName }: EventLineProps) {
  const language = useLanguage();
  const { icon, color } = getAppearance(message);
  return (
    <View className="py-0.5">
      <Text variant="caption" color={color} className="text-center">
        <Icon name={icon} size={12} color={color} />
        {`\u00A0\u00A0${describeMessage(message, senderName, language)}`}
        {message.data?.type === 'meeting_changed' && `\n${message.data.meeting.placeName}`}
      </Text>
    </View>
  );
}
