import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Share, View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { MatchResponse, MeetingResponse } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toast';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { toIstanbulTime } from '@/utils/dates';
import { formatPriceDifference } from '@/utils/money';
import { getTraderName } from '@/utils/traderName';

import { getMeetingPin } from './meetingPin';
import { formatMeetingTime } from './meetingTime';

const EVENT_DURATION_MINUTES = 30;
const COORDINATE_DECIMALS = 5;

function describePlace(meeting: MeetingResponse): string {
  const pin = getMeetingPin(meeting);
  return pin === null
    ? meeting.placeName
    : `${meeting.placeName} (${pin.lat.toFixed(COORDINATE_DECIMALS)}, ${pin.lng.toFixed(COORDINATE_DECIMALS)})`;
}

interface MeetingShortcutsProps {
  match: MatchResponse;
  meeting: MeetingResponse;
}

/** Tell a friend and Add to calendar. Both work offline. */
export function MeetingShortcuts({ match, meeting }: MeetingShortcutsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useIsNarrowWindow();
  const { addCalendarEvent } = useAdapters();
  const name = getTraderName(match.partner.user, t);

  function shareMeeting() {
    return Share.share({
      message: t('meeting.share.message', {
        name,
        ownItem: match.own.item.title,
        partnerItem: match.partner.item.title,
        time: formatMeetingTime(meeting.startsAt, language),
        place: describePlace(meeting),
      }),
    });
  }

  function addMeetingToCalendar() {
    return addCalendarEvent({
      title: t('meeting.calendar.title', { name }),
      location: meeting.placeName,
      notes: [
        `${match.own.item.title} ⇄ ${match.partner.item.title}`,
        formatPriceDifference(match.priceDifference ?? 0, language),
        t('safety.mainRules'),
      ].join('\n'),
      startDate: new Date(meeting.startsAt),
      endDate: toIstanbulTime(meeting.startsAt).add(EVENT_DURATION_MINUTES, 'minutes').toDate(),
    }).catch(() =>
      showToast(t('meeting.calendar.failed'), {
        type: 'error',
        detail: t('meeting.calendar.failedDetail'),
        onPress: () => void openSettings(),
      }),
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label={t('meeting.share.action')}
        icon={isNarrow ? undefined : 'share-social-outline'}
        variant="secondary"
        size="medium"
        className="grow"
        onPress={shareMeeting}
      />
      <Button
        label={t('meeting.calendar.action')}
        icon={isNarrow ? undefined : 'calendar-outline'}
        variant="secondary"
        size="medium"
        className="grow"
        onPress={addMeetingToCalendar}
      />
    </View>
  );
}
