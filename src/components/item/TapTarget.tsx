import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MAX_TAP_DISTANCE = 10;

interface TapTargetProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

/** A button that fills a carousel page. Unlike `Pressable`, it never takes a swipe for a press. */
export function TapTarget({ label, onPress, children }: TapTargetProps) {
  const tap = Gesture.Tap().maxDistance(MAX_TAP_DISTANCE).runOnJS(true).onStart(onPress);
  return (
    <GestureDetector gesture={tap}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onPress}
        collapsable={false}
        style={{ flex: 1 }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
