import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MatchResponse } from '@/api/generated';
import { PriceHeadline } from '@/components/price/PriceHeadline';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { MarkCompletedButton } from './MarkCompletedButton';

interface LockedPanelProps {
  match: MatchResponse;
  onShowSummary: () => void;
}

/** The final difference and the next actions of a locked or completed match. */
export function LockedPanel({ match, onShowSummary }: LockedPanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { meeting, own, partner } = match;
  const hasAcceptedMeeting = meeting?.state === 'accepted';
  const hasSwapped = own.completed || partner.completed;
  const meetingLabelKey = hasAcceptedMeeting ? 'open' : meeting ? 'change' : 'suggest';

  return (
    <View className="-mt-1">
      <Pressable
        role="button"
        accessibilityHint={t('prices.locked.show')}
        testID="price-summary"
        onPress={onShowSummary}
        className="min-h-11 flex-row items-center gap-2 py-1.5 active:opacity-70"
      >
        <Icon name="lock-closed" size={17} />
        <View className="flex-1">
          <PriceHeadline match={match} />
        </View>
        {match.state === 'completed' && !isNarrow ? (
          <Pill label={t('common.itemState.traded')} tone="success" icon="checkmark-done" />
        ) : (
          <Icon name="chevron-forward" size={18} color="muted" />
        )}
      </Pressable>
      {match.state === 'locked' && (
        <View className="flex-row gap-2">
          {!match.readOnly && !own.completed && (
            <Button
              label={t(`chat.meeting.${meetingLabelKey}`)}
              size="medium"
              variant={hasSwapped || meeting?.state === 'proposed' ? 'secondary' : 'primary'}
              className="flex-auto"
              onPress={() =>
                navigation.navigate(hasAcceptedMeeting ? 'Meeting' : 'MeetingProposal', {
                  matchId: match.id,
                })
              }
            />
          )}
          <MarkCompletedButton
            match={match}
            size="medium"
            variant={hasSwapped ? 'primary' : 'secondary'}
            className="flex-auto"
          />
        </View>
      )}
    </View>
  );
}
