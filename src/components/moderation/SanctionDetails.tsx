import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SanctionResponse } from '@/api/generated';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** The reason and note of a warning or suspension. */
export function SanctionDetails({ sanction }: { sanction: SanctionResponse }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="gap-2.5">
      <View className="gap-0.5">
        <Text variant="caption" color="muted">
          {joinDetails(t('moderation.sanction.reason'), formatDate(sanction.createdAt, language))}
        </Text>
        <Text weight="semibold">{t(`moderation.reasons.${sanction.reason}`)}</Text>
      </View>
      {sanction.note ? (
        <View className="gap-0.5">
          <Text variant="caption" color="muted">
            {t('moderation.sanction.note')}
          </Text>
          <Text>{sanction.note}</Text>
        </View>
      ) : null}
    </View>
  );
}
