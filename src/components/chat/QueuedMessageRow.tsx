import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconText } from '@/components/ui/IconText';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppDispatch } from '@/store/hooks';
import { messageDiscarded, messageRetried, type QueuedMessage } from '@/store/sendQueueSlice';
import { getErrorMessage } from '@/utils/errorMessage';

import { DayLabel } from './DayLabel';
import { MessageBubble } from './MessageBubble';

interface QueuedMessageRowProps {
  message: QueuedMessage;
  previousCreatedAt: string | undefined;
  isLast: boolean;
}

/** The local echo of a message that is waiting to be sent, or that the server refused. */
export const QueuedMessageRow = memo(function QueuedMessageRow({
  message,
  previousCreatedAt,
  isLast,
}: QueuedMessageRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { body, createdAt, clientMessageId, error } = message;

  return (
    <View className="gap-1.5 px-4 pb-1.5">
      <DayLabel createdAt={createdAt} previousCreatedAt={previousCreatedAt} />
      <MessageBubble
        body={body}
        createdAt={createdAt}
        senderName={t('chat.you')}
        side="right"
        status={error ? 'failed' : 'sending'}
      />
      {error && (
        <View role="alert" className="items-end">
          <Text variant="caption" color="accent" className="text-right">
            {`${t('chat.status.failed')} ${getErrorMessage(error)}`}
          </Text>
          <View className="-mb-2 -mt-1 flex-row gap-4">
            <TextLink
              label={t('common.delete')}
              color="muted"
              className="items-end"
              onPress={() => dispatch(messageDiscarded(clientMessageId))}
            />
            <TextLink
              label={t('common.retry')}
              className="items-end"
              onPress={() => dispatch(messageRetried(message))}
            />
          </View>
        </View>
      )}
      {!error && isLast && !isOnline && (
        <IconText icon="time-outline" className="justify-end">
          {t('chat.status.waiting')}
        </IconText>
      )}
    </View>
  );
});
