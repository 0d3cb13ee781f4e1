import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { chatDraftChanged } from '@/store/chatDraftsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { messageQueued } from '@/store/sendQueueSlice';
import { countCodePoints, joinDetails } from '@/utils/text';

const MAX_CODE_POINTS = 1_000;
const COUNTER_THRESHOLD = 900;
/** Longer text is kept for the user to shorten, up to this bound on the persisted draft. */
const MAX_DRAFT_LENGTH = 10_000;

/** Subscribes to the draft itself, so that typing re-renders nothing else. */
export function Composer({ matchId }: { matchId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => state.chatDrafts[matchId] ?? '');
  const body = draft.trim();
  const length = countCodePoints(body);
  const isTooLong = length > MAX_CODE_POINTS;

  function sendDraft() {
    dispatch(messageQueued(matchId, body));
    dispatch(chatDraftChanged({ matchId, text: '' }));
  }

  return (
    <>
      {length >= COUNTER_THRESHOLD && (
        <Text variant="caption" color={isTooLong ? 'accent' : 'muted'} aria-live="polite" tabular>
          {joinDetails(
            `${length} / ${MAX_CODE_POINTS}`,
            isTooLong && t('common.tooLong', { max: MAX_CODE_POINTS }),
          )}
        </Text>
      )}
      <View className="flex-row items-end gap-2.5">
        <TextInput
          aria-label={t('chat.composer.placeholder')}
          placeholder={t('chat.composer.placeholder')}
          value={draft}
          onChangeText={(text) => dispatch(chatDraftChanged({ matchId, text }))}
          maxLength={MAX_DRAFT_LENGTH}
          multiline
          // One line high while empty. With text, the field grows up to its maximum height.
          numberOfLines={draft === '' ? 1 : undefined}
          className="max-h-32 min-h-[46px] min-w-0 flex-1 rounded-[23px] bg-fill px-4 py-[13px]"
        />
        <IconButton
          icon="arrow-up"
          label={t('chat.composer.send')}
          variant="primary"
          disabled={length === 0 || isTooLong}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}
