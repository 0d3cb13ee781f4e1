import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchResponse, MeetingResponse } from '@/api/generated';
import { ItemPair } from '@/components/item/ItemPair';
import { PriceDifference } from '@/components/price/PriceDifference';
import { Card } from '@/components/ui/Card';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { formatClockTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { getTraderName } from '@/utils/traderName';

import { formatMeetingDay } from './meetingTime';

/** A longer place name is set in smaller type. */
const MAX_TITLE_LENGTH = 32;

interface MeetingSummaryProps {
  match: MatchResponse;
  meeting: MeetingResponse;
  now: number;
}

/** When, where, with whom, and who pays what. */
export function MeetingSummary({ match, meeting, now }: MeetingSummaryProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const titleVariant = useIsNarrowWindow() ? 'subtitle' : 'title';
  const difference = match.priceDifference ?? 0;
  return (
    <Card>
      <Gradient className="gap-0.5 p-4">
        <Text variant="secondary" weight="medium" color="onGradientMuted">
          {formatMeetingDay(meeting.startsAt, language, now)}
        </Text>
        <Text
          variant={meeting.placeName.length > MAX_TITLE_LENGTH ? 'heading' : titleVariant}
          color="onPrimary"
        >
          {joinDetails(formatClockTime(meeting.startsAt), meeting.placeName)}
        </Text>
        <Text variant="secondary" weight="medium" color="onGradientMuted">
          {t('meeting.day.withPartner', { name: getTraderName(match.partner.user, t) })}
        </Text>
      </Gradient>
      <View className="flex-row items-center gap-3.5 p-3.5">
        <ItemPair
          backUrl={match.partner.item.thumbnailUrl}
          frontUrl={match.own.item.thumbnailUrl}
        />
        <View className="flex-1">
          <PriceDifference difference={difference} />
          <Text variant="secondary" color="muted">
            {t(difference === 0 ? 'prices.summary.noCash' : 'meeting.day.inCash')}
          </Text>
        </View>
      </View>
    </Card>
  );
}
