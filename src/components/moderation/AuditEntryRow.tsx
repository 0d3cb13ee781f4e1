import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { AuditAction, AuditEntryResponse } from '@/api/generated';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/tones';
import { useCategories } from '@/hooks/useCategories';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { getTraderName } from '@/utils/traderName';

const APPEARANCES: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  item_approved: { icon: 'checkmark', tone: 'success' },
  item_rejected: { icon: 'close', tone: 'accent' },
  complaint_dismissed: { icon: 'flag-outline', tone: 'neutral' },
  user_warned: { icon: 'warning-outline', tone: 'warning' },
  user_suspended: { icon: 'ban-outline', tone: 'accent' },
  suspension_lifted: { icon: 'lock-open-outline', tone: 'success' },
  badge_granted: { icon: 'shield-checkmark', tone: 'gold' },
  badge_removed: { icon: 'shield-outline', tone: 'neutral' },
  rating_comment_removed: { icon: 'trash-outline', tone: 'accent' },
  category_added: { icon: 'add', tone: 'neutral' },
  category_edited: { icon: 'create-outline', tone: 'neutral' },
  category_activated: { icon: 'eye-outline', tone: 'neutral' },
  category_deactivated: { icon: 'eye-off-outline', tone: 'neutral' },
  categories_reordered: { icon: 'swap-vertical', tone: 'neutral' },
};

/** An entry about an item or a complaint opens it. */
export function AuditEntryRow({ entry }: { entry: AuditEntryResponse }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { getCategoryName } = useCategories();
  const { itemId, complaintId } = entry;
  const hasLink = itemId !== null || complaintId !== null;
  const subject = joinDetails(
    entry.itemTitle,
    entry.categoryId && getCategoryName(entry.categoryId),
    entry.targetUser && getTraderName(entry.targetUser, t),
    entry.rejectReason && t(`moderation.rejection.reasons.${entry.rejectReason}`),
  );

  function openSubject() {
    if (complaintId) {
      navigation.navigate('ComplaintReview', { complaintId });
    } else if (itemId) {
      navigation.navigate('ItemDetail', { itemId });
    }
  }

  return (
    <Pressable
      role={hasLink ? 'button' : undefined}
      disabled={!hasLink}
      onPress={openSubject}
      className="flex-row items-center gap-3 px-3 py-2.5 active:opacity-70"
    >
      <IconCircle {...APPEARANCES[entry.action]} size={36} />
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{t(`moderation.audit.actions.${entry.action}`)}</Text>
        {subject ? <Text variant="secondary">{subject}</Text> : null}
        <Text variant="caption" color="muted">
          {joinDetails(
            t('moderation.audit.moderator', { name: getTraderName(entry.moderator, t) }),
            formatDateTime(entry.createdAt, language),
          )}
        </Text>
      </View>
      {hasLink && <Icon name="chevron-forward" size={18} color="muted" />}
    </Pressable>
  );
}
