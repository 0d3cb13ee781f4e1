import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { MeetingResponse } from '@/api/generated';

import { getMeetingPin } from './meetingPin';

/** The meeting's pin on a read-only map. Empty without a pin or without maps. */
export function MeetingMap({ meeting }: { meeting: MeetingResponse }) {
  const { t } = useTranslation();
  const { PinMap } = useAdapters();
  const pin = getMeetingPin(meeting);
  if (PinMap === null || pin === null) {
    return null;
  }
  return (
    <View className="h-32 overflow-hidden rounded-control border border-border">
      {/* The map reads its region only on mount. */}
      <PinMap
        key={meeting.id}
        center={pin}
        pin={pin}
        accessibilityLabel={t('meeting.mapLabel', { place: meeting.placeName })}
      />
    </View>
  );
}
