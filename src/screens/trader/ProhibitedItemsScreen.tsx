import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FeatureRow } from '@/components/ui/FeatureRow';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';

const PROHIBITED_GROUPS = [
  { name: 'weapons', icon: 'warning-outline' },
  { name: 'drugs', icon: 'medkit-outline' },
  { name: 'tobacco', icon: 'wine-outline' },
  { name: 'adult', icon: 'eye-off-outline' },
  { name: 'animals', icon: 'paw-outline' },
  { name: 'food', icon: 'restaurant-outline' },
  { name: 'counterfeit', icon: 'copy-outline' },
  { name: 'currency', icon: 'cash-outline' },
  { name: 'accounts', icon: 'key-outline' },
  { name: 'property', icon: 'car-outline' },
] as const satisfies { name: string; icon: IconName }[];

export function ProhibitedItemsScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('item.prohibited.title')} />}>
      <Text color="muted">{t('item.prohibited.intro')}</Text>
      <Card className="gap-4 p-4">
        {PROHIBITED_GROUPS.map(({ name, icon }) => (
          <FeatureRow
            key={name}
            icon={icon}
            tone="accent"
            title={t(`item.prohibited.${name}.title`)}
            description={t(`item.prohibited.${name}.examples`)}
          />
        ))}
      </Card>
      <Notice icon="flag-outline" message={t('item.prohibited.footer')} />
    </ScrollScreen>
  );
}
