import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmergencyCard } from '@/components/safety/EmergencyCard';
import { GuideHero } from '@/components/safety/GuideHero';
import { MinorNotice } from '@/components/safety/MinorNotice';
import { PlaceKindGrid } from '@/components/safety/PlaceKindGrid';
import { TrickList } from '@/components/safety/TrickList';
import { Card } from '@/components/ui/Card';
import { FeatureRow } from '@/components/ui/FeatureRow';
import { IconText } from '@/components/ui/IconText';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { SecureTraderBadge } from '@/components/user/SecureTraderBadge';

const STEPS = [
  { name: 'tell', icon: 'share-social-outline' },
  { name: 'inspect', icon: 'search-outline' },
  { name: 'locks', icon: 'lock-open-outline' },
  { name: 'swap', icon: 'swap-horizontal' },
] as const;

const HELP_TOPICS = [
  { name: 'complain', icon: 'flag-outline' },
  { name: 'bank', icon: 'card-outline' },
] as const;

export function SafetyGuideScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('safety.guide.title')} />}>
      <GuideHero />
      <MinorNotice />

      <Section
        title={t('safety.guide.places.title')}
        description={t('safety.guide.places.description')}
      >
        <PlaceKindGrid />
        <Notice
          tone="warning"
          icon="home"
          title={t('safety.guide.places.avoid')}
          message={t('safety.guide.places.avoidDetail')}
        />
        <Notice icon="cube" message={t('safety.guide.places.bulky')} />
      </Section>

      <Section
        title={t('safety.guide.steps.title')}
        description={t('safety.guide.steps.description')}
      >
        <Card className="gap-4 p-3.5">
          {STEPS.map(({ name, icon }) => (
            <FeatureRow
              key={name}
              icon={icon}
              tone="success"
              title={t(`safety.guide.steps.${name}.title`)}
              description={t(`safety.guide.steps.${name}.description`)}
            />
          ))}
        </Card>
      </Section>

      <Section
        title={t('safety.guide.tricks.title')}
        description={t('safety.guide.tricks.description')}
      >
        <TrickList />
      </Section>

      <Section title={t('safety.guide.badge.title')}>
        <Card className="items-start gap-3 p-3.5">
          <SecureTraderBadge />
          <IconText icon="checkmark-circle-outline" variant="secondary" color="text">
            {t('safety.guide.badge.means')}
          </IconText>
          <IconText icon="close-circle-outline" variant="secondary" color="text">
            {t('safety.guide.badge.doesNotMean')}
          </IconText>
        </Card>
      </Section>

      <Section title={t('safety.guide.help.title')}>
        <EmergencyCard />
        <Card className="gap-4 p-3.5">
          {HELP_TOPICS.map(({ name, icon }) => (
            <FeatureRow
              key={name}
              icon={icon}
              title={t(`safety.guide.help.${name}.title`)}
              description={t(`safety.guide.help.${name}.description`)}
            />
          ))}
        </Card>
      </Section>

      <Text variant="secondary" color="muted" className="px-4 py-3 text-center">
        {t('safety.guide.responsibility')}
      </Text>
    </ScrollScreen>
  );
}

function Section(props: { title: string; description?: string; children: ReactNode }) {
  return (
    <View className="mt-3 gap-2.5">
      <SectionHeading title={props.title} description={props.description} />
      {props.children}
    </View>
  );
}
