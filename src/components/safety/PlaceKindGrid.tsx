import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { PLACE_KINDS } from '@/constants/placeKinds';

export function PlaceKindGrid() {
  const { t } = useTranslation();
  return (
    <Card className="flex-row flex-wrap gap-y-3.5 px-1 py-4">
      {PLACE_KINDS.map(({ name, icon }) => (
        <View key={name} className="w-1/3 items-center gap-1.5 px-1">
          <IconCircle icon={icon} tone="success" size={48} />
          <Text variant="secondary" weight="medium" className="text-center">
            {t(`meeting.placeKinds.${name}.label`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
