import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchResponse } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { isMatchOpen } from '@/utils/tradeStates';

function getReadOnlyCause({ state, partner }: MatchResponse) {
  if (partner.user.isDeleted) {
    return 'deleted';
  }
  // A block or a suspension is never named.
  return state === 'cancelled' ? 'cancelled' : 'other';
}

interface ReadOnlyNoticeProps {
  match: MatchResponse;
  onCancelTrade: () => void;
}

/** Replaces the composer of a read-only chat. Both items stay matched until an open trade ends. */
export function ReadOnlyNotice({ match, onCancelTrade }: ReadOnlyNoticeProps) {
  const { t } = useTranslation();
  return (
    <>
      <View className="min-h-9 items-center justify-center">
        <IconText icon="lock-closed-outline" variant="secondary" className="max-w-full">
          {t(`chat.readOnly.${getReadOnlyCause(match)}`)}
        </IconText>
      </View>
      {isMatchOpen(match) && (
        <Button
          label={t('chat.menu.cancelTrade')}
          variant="tinted"
          size="medium"
          onPress={onCancelTrade}
        />
      )}
    </>
  );
}
