import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TradeRequestResponse } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RichText } from '@/components/ui/RichText';
import { Text } from '@/components/ui/Text';
import { SecureTraderBadge } from '@/components/user/SecureTraderBadge';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { formatTimeLeft } from '@/utils/dates';
import { getTraderName } from '@/utils/traderName';

import { ReceivedNote } from './ReceivedNote';
import { RequestItems } from './RequestItems';
import { SenderCity } from './SenderCity';
import { useAcceptRequest } from './useAcceptRequest';

interface IncomingRequestCardProps {
  request: TradeRequestResponse;
  onDecline: () => void;
}

export function IncomingRequestCard({ request, onDecline }: IncomingRequestCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const now = useNow();
  const acceptRequest = useAcceptRequest();

  return (
    <Card className="gap-3 p-3">
      <View className="gap-1">
        <View className="flex-row items-start gap-1.5">
          <RichText
            i18nKey="messages.wantsToTrade"
            values={{ name: getTraderName(request.fromUser, t) }}
            variant="secondary"
            className="shrink"
          />
          {request.fromUser.secureTrader && <SecureTraderBadge iconOnly />}
          <Text variant="caption" color="muted" className="ml-auto shrink-0 pl-1 pt-px">
            {formatTimeLeft(request.expiresAt, language, now)}
          </Text>
        </View>
        <SenderCity request={request} />
      </View>
      <RequestItems
        request={request}
        isSender={false}
        onItemPress={(itemId) => navigation.navigate('ItemDetail', { itemId })}
      />
      <ReceivedNote request={request} />
      <View className="flex-row gap-2.5">
        <Button
          label={t('requests.decline.action')}
          variant="secondary"
          size="medium"
          className="flex-1"
          onPress={onDecline}
        />
        <Button
          label={t('requests.accept')}
          size="medium"
          className="flex-1"
          onPress={() => acceptRequest(request.id)}
        />
      </View>
    </Card>
  );
}
