import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** Stands in for a route whose screen is not written yet. Delete it with its last importer. */
export function UnbuiltScreen() {
  return (
    <View className="flex-1 items-center justify-center bg-background">
      <Text>{useRoute().name}</Text>
    </View>
  );
}
