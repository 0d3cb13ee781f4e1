import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchResponse } from '@/api/generated';
import { useRateTradeMutation } from '@/api/ratings';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { countCodePoints, joinDetails } from '@/utils/text';
import { getTraderName } from '@/utils/traderName';

import { ScorePicker } from './ScorePicker';
import type { Score } from './scores';

const MAX_COMMENT_CODE_POINTS = 300;

interface RateTradeSheetProps extends SheetVisibilityProps {
  match: MatchResponse;
  score: Score;
  onScoreChange: (score: Score) => void;
}

/** Keeps the comment when it is dismissed or the request fails. */
export function RateTradeSheet({
  open,
  onClose,
  match,
  score,
  onScoreChange,
}: RateTradeSheetProps) {
  const { t } = useTranslation();
  const [rateTrade] = useRateTradeMutation();
  const [comment, setComment] = useState('');
  const isTooLong = countCodePoints(comment.trim()) > MAX_COMMENT_CODE_POINTS;

  async function submitRating() {
    await rateTrade({ matchId: match.id, newRating: { score, comment } }).unwrap();
    onClose();
    showToast(t('ratings.sent'));
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('ratings.sheetTitle')}
      subtitle={joinDetails(getTraderName(match.partner.user, t), match.partner.item.title)}
      footer={
        <>
          <TextField
            label={t('ratings.comment')}
            placeholder={t('ratings.commentPlaceholder')}
            multiline
            maxCodePoints={MAX_COMMENT_CODE_POINTS}
            value={comment}
            onChangeText={setComment}
            error={isTooLong ? t('common.tooLong', { max: MAX_COMMENT_CODE_POINTS }) : undefined}
          />
          <Button label={t('ratings.send')} disabled={isTooLong} onPress={submitRating} />
        </>
      }
    >
      <View>
        <ScorePicker value={score} onChange={onScoreChange} starSize={38} />
        <Text weight="semibold" color="gold" className="text-center">
          {t(`ratings.labels.score${score}`)}
        </Text>
      </View>
      <IconText icon="eye-off-outline" variant="secondary">
        {t('ratings.publicationRule')}
      </IconText>
    </Sheet>
  );
}
