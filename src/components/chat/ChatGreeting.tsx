import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';

/** The empty state of a chat. */
export function ChatGreeting() {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1 px-10 py-4">
      <IconCircle icon="chatbubbles-outline" tone="accent" size={52} />
      <Text variant="heading" className="mt-1 text-center">
        {t('chat.empty.title')}
      </Text>
      <Text variant="secondary" color="muted" className="text-center">
        {t('chat.empty.message')}
      </Text>
    </View>
  );
}
