import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ComplaintDetail } from '@/api/generated';
import { ItemRow } from '@/components/item/ItemRow';
import { ItemStatePill } from '@/components/item/ItemStatePill';
import { ScoreStars } from '@/components/ratings/ScoreStars';
import { DividedList } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';

import { RejectItemSheet } from './RejectItemSheet';
import { RemoveCommentSheet } from './RemoveCommentSheet';

/** The reported item, rating or request note, with the action that removes it. */
export function ComplaintEvidence({ complaint }: { complaint: ComplaintDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'reject' | 'removeComment' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { item, rating, reportedText } = complaint;

  if (!item && !rating && !reportedText) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('moderation.complaint.evidence')} className="mt-1" />
      <DividedList>
        {item && (
          <ItemRow
            item={item}
            photoSize={72}
            className="p-3"
            onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
          >
            <View className="mt-0.5 self-start">
              <ItemStatePill state={item.state} />
            </View>
          </ItemRow>
        )}
        {rating && (
          <View className="p-3">
            <ScoreStars score={rating.score} size={20} />
          </View>
        )}
        {reportedText ? (
          <View className="gap-1 p-3">
            <Text variant="caption" color="muted">
              {t('moderation.complaint.reportedText')}
            </Text>
            <Text>{reportedText}</Text>
          </View>
        ) : null}
        {(item?.state === 'active' || item?.state === 'pending_review') && (
          <MenuRow
            icon="close-circle-outline"
            label={t('moderation.rejection.action')}
            destructive
            onPress={() => setOpenSheet('reject')}
          />
        )}
        {rating?.comment ? (
          <MenuRow
            icon="trash-outline"
            label={t('moderation.removeComment.action')}
            destructive
            onPress={() => setOpenSheet('removeComment')}
          />
        ) : null}
      </DividedList>
      {item && <RejectItemSheet open={openSheet === 'reject'} onClose={closeSheet} item={item} />}
      {rating && (
        <RemoveCommentSheet
          open={openSheet === 'removeComment'}
          onClose={closeSheet}
          ratingId={rating.id}
        />
      )}
    </>
  );
}
