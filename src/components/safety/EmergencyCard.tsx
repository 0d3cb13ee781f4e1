import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowLabel } from '@/components/ui/RowLabel';

const EMERGENCY_NUMBER_URL = 'tel:112';

export function EmergencyCard() {
  const { t } = useTranslation();
  return (
    <Card className="flex-row flex-wrap items-center gap-3 p-3.5">
      <View className="min-w-44 flex-[9] flex-row">
        <RowLabel
          label={t('safety.emergency.title')}
          description={t('safety.emergency.message')}
          weight="semibold"
        />
      </View>
      <Button
        label={t('safety.emergency.call')}
        icon="call"
        variant="tinted"
        size="medium"
        className="grow"
        onPress={() => openURL(EMERGENCY_NUMBER_URL)}
      />
    </Card>
  );
}
