import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ComplaintDetail, UserSummary } from '@/api/generated';
import { DividedList } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { RowLabel } from '@/components/ui/RowLabel';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TraderRow } from '@/components/user/TraderRow';
import { useLanguage } from '@/hooks/useLanguage';
import { useSheetSubject } from '@/hooks/useSheetSubject';
import { formatDate } from '@/utils/dates';

import { BadgeSheet } from './BadgeSheet';
import { ComplaintOutcomePill } from './ComplaintOutcomePill';
import { UserHistoryLines } from './UserHistoryLines';

/** The target of a complaint, with their history and the badge action. */
export function ReportedTrader({ complaint }: { complaint: ComplaintDetail }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const badgeSheet = useSheetSubject<UserSummary>();
  const { target, targetHistory } = complaint;
  const isActive = !target.isDeleted && !targetHistory.isSuspended;
  const openProfile = () => navigation.navigate('TraderProfile', { userId: target.id });

  return (
    <>
      <SectionHeading title={t('moderation.complaint.trader')} className="mt-1" />
      <DividedList>
        <View className="gap-2 p-3">
          <TraderRow user={target} onPress={isActive ? openProfile : undefined} />
          <UserHistoryLines history={targetHistory} />
        </View>
        {complaint.otherComplaints.map(({ id, reason, outcome, createdAt }) => (
          <View key={id} className="flex-row items-center gap-3 px-3 py-2">
            <RowLabel
              label={t(`moderation.reasons.${reason}`)}
              description={formatDate(createdAt, language)}
            />
            <ComplaintOutcomePill outcome={outcome} />
          </View>
        ))}
        {isActive && (
          <MenuRow
            icon={target.secureTrader ? 'shield-outline' : 'shield-checkmark-outline'}
            label={t(`moderation.badge.${target.secureTrader ? 'remove' : 'grant'}.action`)}
            onPress={() => badgeSheet.openSheet(target)}
          />
        )}
      </DividedList>
      {badgeSheet.subject && <BadgeSheet {...badgeSheet.visibility} user={badgeSheet.subject} />}
    </>
  );
}
