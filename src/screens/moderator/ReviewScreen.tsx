import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetModerationSummaryQuery } from '@/api/moderation';
import { ComplaintQueue } from '@/components/moderation/ComplaintQueue';
import { ItemQueue } from '@/components/moderation/ItemQueue';
import { ManageMenu } from '@/components/moderation/ManageMenu';
import { POLLING_INTERVAL_MS } from '@/components/moderation/useReviewQueue';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const SECTIONS = ['items', 'complaints', 'manage'] as const;
type Section = (typeof SECTIONS)[number];

const MAX_SHOWN_COUNT = 999;

export function ReviewScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const [section, setSection] = useState<Section>('items');
  const summaryQuery = useGetModerationSummaryQuery(undefined, {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
  });
  const getBacklog = (name: Section) => (name === 'manage' ? undefined : summaryQuery.data?.[name]);
  const oldestAt = getBacklog(section)?.oldestAt;

  function getLabel(name: Section): string {
    const count = getBacklog(name)?.count ?? 0;
    const countText = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
    return joinDetails(t(`moderation.sections.${name}`), count > 0 && countText);
  }

  return (
    <View className="flex-1 bg-background">
      <GradientHeader
        title={t('moderation.title')}
        action={
          oldestAt && (
            <Text variant="secondary" color="onPrimary" className="shrink">
              {t('moderation.oldest', { age: formatAge(oldestAt, language, now) })}
            </Text>
          )
        }
      >
        <SegmentedControl
          onGradient
          proportional
          options={SECTIONS.map((value) => ({ value, label: getLabel(value) }))}
          value={section}
          onChange={setSection}
        />
      </GradientHeader>
      {section === 'items' && <ItemQueue />}
      {section === 'complaints' && <ComplaintQueue onRefresh={summaryQuery.refetch} />}
      {section === 'manage' && <ManageMenu />}
    </View>
  );
}
