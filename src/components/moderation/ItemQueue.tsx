import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReviewItem } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useSheetSubject } from '@/hooks/useSheetSubject';

import { EmptyModerationList } from './EmptyModerationList';
import { RejectReasonSheet } from './RejectReasonSheet';
import { ReviewItemCard, ReviewItemSkeleton } from './ReviewItemCard';
import { ReviewItemFlags } from './ReviewItemFlags';
import { getRevisionKey, useReviewQueue } from './useReviewQueue';

/** Approve stays busy this long after a response, so a double tap cannot approve an unseen item. */
const DOUBLE_TAP_GUARD_MS = 350;

export function ItemQueue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, currentItem, lastResult, approve, reject } = useReviewQueue();
  const buttonSize = useIsShortWindow() ? 'medium' : 'large';
  const { subject: rejectedItem, openSheet, visibility } = useSheetSubject<ReviewItem>();

  async function handleApprove(item: ReviewItem) {
    await approve(item);
    void selectionAsync();
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_GUARD_MS));
  }

  return (
    <>
      <ScrollScreen key={currentItem && getRevisionKey(currentItem)} onRefresh={query.refetch}>
        {lastResult && !lastResult.isSaved && (
          <View role="alert">
            <Notice
              icon="alert-circle-outline"
              tone="accent"
              title={t('moderation.queue.notSaved')}
              message={t(`moderation.queue.conflict.${lastResult.outcome}`, {
                title: lastResult.title,
              })}
              actions={[
                {
                  label: t('moderation.queue.viewItem'),
                  onPress: () => navigation.navigate('ItemDetail', { itemId: lastResult.itemId }),
                },
              ]}
            />
          </View>
        )}
        <QueryState query={query} skeleton={<ReviewItemSkeleton />}>
          {() =>
            currentItem ? (
              <>
                <ReviewItemFlags item={currentItem} />
                <ReviewItemCard item={currentItem} />
              </>
            ) : (
              <EmptyModerationList
                query={query}
                icon="checkmark-done"
                tone="success"
                title={t('moderation.queue.emptyTitle')}
                message={t('moderation.queue.emptyMessage')}
              />
            )
          }
        </QueryState>
      </ScrollScreen>
      {currentItem && (
        <ScreenFooter>
          {lastResult?.isSaved && (
            <IconText
              icon={lastResult.outcome === 'approved' ? 'checkmark-circle' : 'close-circle'}
              color={lastResult.outcome === 'approved' ? 'success' : 'accent'}
              aria-live="polite"
              numberOfLines={1}
            >
              {t(`moderation.queue.decided.${lastResult.outcome}`, { title: lastResult.title })}
            </IconText>
          )}
          <View className="flex-row gap-2.5">
            <Button
              label={t('moderation.queue.reject')}
              variant="secondary"
              size={buttonSize}
              className="flex-1"
              onPress={() => openSheet(currentItem)}
            />
            <Button
              label={t('moderation.queue.approve')}
              size={buttonSize}
              className="flex-1"
              onPress={() => handleApprove(currentItem)}
            />
          </View>
        </ScreenFooter>
      )}
      {rejectedItem && (
        <RejectReasonSheet
          key={rejectedItem.id}
          {...visibility}
          itemTitle={rejectedItem.title}
          onSubmit={(reason, note) => reject(rejectedItem, reason, note)}
        />
      )}
    </>
  );
}
