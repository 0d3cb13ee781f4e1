import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function StepHeading({ title, description }: { title: string; description: string }) {
  return (
    <View className="gap-1.5">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="muted">{description}</Text>
    </View>
  );
}
