import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TradeRequestResponse } from '@/api/generated';
import { ComplaintSheet } from '@/components/complaints/ComplaintSheet';
import { SafetyWarning } from '@/components/safety/SafetyWarning';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { joinClassNames } from '@/utils/classNames';

interface ReceivedNoteProps {
  request: TradeRequestResponse;
  className?: string;
}

/** The note of a request as its recipient sees it: with its safety warning, and Complain. */
export function ReceivedNote({ request, className }: ReceivedNoteProps) {
  const { t } = useTranslation();
  const [isComplaintOpen, setIsComplaintOpen] = useState(false);
  const { id, note, safetySignal, fromUser } = request;
  if (note === null) {
    return null;
  }
  return (
    <View className={joinClassNames('gap-2', className)}>
      <View className="flex-row items-center rounded-control bg-fill pl-3">
        <Text variant="secondary" className="flex-1 py-2.5">
          {note}
        </Text>
        <IconButton
          icon="flag-outline"
          color="muted"
          label={t('messages.complainAboutNote')}
          onPress={() => setIsComplaintOpen(true)}
        />
      </View>
      {safetySignal && (
        <SafetyWarning signal={safetySignal} onComplain={() => setIsComplaintOpen(true)} />
      )}
      <ComplaintSheet
        open={isComplaintOpen}
        onClose={() => setIsComplaintOpen(false)}
        subject={{ targetUserId: fromUser.id, tradeRequestId: id }}
        initialReason={safetySignal ? 'scam' : undefined}
      />
    </View>
  );
}
