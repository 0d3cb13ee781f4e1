import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FeatureRow } from '@/components/ui/FeatureRow';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';

import { MeetingIllustration } from './MeetingIllustration';

/** The two main rules, under a picture of a safe meeting. */
export function GuideHero() {
  const { t } = useTranslation();
  return (
    <Card>
      <Gradient>
        <Text variant="title" color="onPrimary" role="heading" className="px-4 pt-4">
          {t('safety.guide.headline')}
        </Text>
        <MeetingIllustration />
      </Gradient>
      <View className="gap-3 p-3.5">
        <FeatureRow icon="sunny" tone="gold" title={t('safety.guide.firstRule')} />
        <FeatureRow icon="wallet" tone="gold" title={t('safety.guide.secondRule')} />
      </View>
    </Card>
  );
}
