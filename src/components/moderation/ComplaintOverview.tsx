import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ComplaintSubjectKind, ComplaintSummary } from '@/api/generated';
import type { IconName } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatAge } from '@/utils/dates';

import { ComplaintOutcomePill } from './ComplaintOutcomePill';

const SUBJECT_ICONS: Record<ComplaintSubjectKind, IconName> = {
  user: 'person-outline',
  item: 'pricetag-outline',
  match: 'chatbubbles-outline',
  trade_request: 'swap-horizontal',
  rating: 'star-outline',
};

interface ComplaintOverviewProps {
  complaint: ComplaintSummary;
  /** Truncates the reporter's text, in a list. */
  numberOfLines?: number;
}

/** What the reporter says: the subject, the reason and their text. */
export function ComplaintOverview({ complaint, numberOfLines }: ComplaintOverviewProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center gap-1.5">
        {complaint.isPriority && (
          <Pill tone="accent" icon="flash" label={t('moderation.complaint.priority')} />
        )}
        <Pill
          icon={SUBJECT_ICONS[complaint.subjectKind]}
          label={t(`moderation.complaint.subjects.${complaint.subjectKind}`)}
        />
        {complaint.outcome && <ComplaintOutcomePill outcome={complaint.outcome} />}
        <Text variant="caption" color="muted" className="ml-auto">
          {formatAge(complaint.createdAt, language)}
        </Text>
      </View>
      <Text variant="heading">{t(`moderation.reasons.${complaint.reason}`)}</Text>
      <Text color={complaint.text ? 'text' : 'muted'} numberOfLines={numberOfLines}>
        {complaint.text || t('moderation.complaint.noText')}
      </Text>
    </View>
  );
}
