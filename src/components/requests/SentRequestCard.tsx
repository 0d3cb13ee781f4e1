import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TradeRequestResponse } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { RowSkeleton, Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TraderName } from '@/components/user/TraderName';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { formatDayLabel, formatTimeLeft } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { RequestItems } from './RequestItems';
import { RequestStatePill } from './RequestStatePill';

interface SentRequestCardProps {
  request: TradeRequestResponse;
  onWithdraw: () => void;
}

export function SentRequestCard({ request, onWithdraw }: SentRequestCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const now = useNow();
  const { state, closeReason, matchId, note } = request;

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center justify-between gap-3">
        <View className="flex-1">
          <TraderName user={request.toUser} />
          <Text variant="caption" color="muted">
            {joinDetails(
              request.isAuctionOffer ? t('requests.sent.auctionOffer') : null,
              formatDayLabel(request.createdAt, language, now),
            )}
          </Text>
        </View>
        <RequestStatePill state={state} />
      </View>
      <RequestItems
        request={request}
        isSender
        stacked
        onItemPress={(itemId) => navigation.navigate('ItemDetail', { itemId })}
      />
      {note !== null && (
        <View className="rounded-control bg-fill px-3 py-2.5">
          <Text variant="secondary">{note}</Text>
        </View>
      )}
      {closeReason && (
        <IconText icon="information-circle-outline" variant="secondary">
          {t(`requests.closeReason.${closeReason}`)}
        </IconText>
      )}
      {state === 'pending' && (
        <View className="flex-row items-center justify-between gap-3">
          <IconText icon="time-outline" variant="secondary" className="shrink">
            {formatTimeLeft(request.expiresAt, language, now)}
          </IconText>
          <Button
            label={t('requests.withdraw.action')}
            variant="secondary"
            size="medium"
            onPress={onWithdraw}
          />
        </View>
      )}
      {matchId !== null && (
        <Button
          label={t('requests.openChat')}
          icon="chatbubbles-outline"
          variant="tinted"
          size="medium"
          onPress={() => navigation.navigate('Chat', { matchId })}
        />
      )}
    </Card>
  );
}

export function SentRequestListSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} className="gap-3 p-3">
          <View className="h-9 flex-row items-center justify-between">
            <Skeleton className="h-4 w-1/3 rounded-full" />
            <Skeleton className="h-6 w-16 rounded-full" />
          </View>
          <RowSkeleton thumbnailSize={52} />
          <RowSkeleton thumbnailSize={52} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
