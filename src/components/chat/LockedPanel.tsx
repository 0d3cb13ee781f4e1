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

/** The reduced padding keeps each label on one line in a 320-point window. */
const ACTION_CLASS_NAME = 'flex-1 !px-2';

interface LockedPanelProps {
  match: MatchResponse;
  onShowSummary: () => void;
}

/** The final difference and the next actions of a locked or completed match. */
export function LockedPanel({ match, onShowSummary }: LockedPanelProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();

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
      {match.state === 'locked' && <LockedActions match={match} />}
    </View>
  );
}

function LockedActions({ match }: { match: MatchResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { meeting, own, partner } = match;
  const isAwaitingPartner = meeting?.state === 'proposed' && meeting.proposerId === own.user.id;
  const meetingLabelKey = meeting?.state === 'proposed' ? 'view' : 'open';

  return (
    <View className="flex-row gap-2">
      {!match.readOnly && !own.completed && (
        <Button
          label={t(`chat.meeting.${meeting ? meetingLabelKey : 'suggest'}`)}
          size="medium"
          variant={partner.completed || isAwaitingPartner ? 'secondary' : 'primary'}
          className={ACTION_CLASS_NAME}
          onPress={() =>
            navigation.navigate(meeting ? 'Meeting' : 'MeetingProposal', { matchId: match.id })
          }
        />
      )}
      <MarkCompletedButton
        match={match}
        size="medium"
        variant={partner.completed ? 'primary' : 'secondary'}
        className={ACTION_CLASS_NAME}
      />
    </View>
  );
}
