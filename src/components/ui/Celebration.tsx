import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { shadows } from '@/constants/shadows';
import { useThemeColors } from '@/hooks/useThemeColors';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

const VISIBLE_DURATION_MS = 2000;
const PARTICLE_COUNT = 24;
const PARTICLE_COLORS = ['primary', 'goldOnGradient', 'success'] as const;

interface CelebrationProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Called after two seconds. It must unmount the celebration. */
  onDone: () => void;
}

/** A short overlay with haptics that plays on mount and lets touches through. Render it last in a screen. */
export function Celebration({ icon, title, message, onDone }: CelebrationProps) {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const handleTimeout = useEffectEvent(onDone);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const cardStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() * 3, 1),
    transform: [{ scale: Math.min(0.7 + progress.get() / 2, 1) }],
  }));

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(title);
    progress.set(withTiming(1, { duration: 1200, easing: Easing.out(Easing.cubic) }));
    const timer = setTimeout(() => handleTimeout(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [progress, title]);

  return (
    <View className="absolute inset-0 z-20 items-center justify-center" style={styles.overlay}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, backdropStyle]}
      />
      {!isMotionReduced &&
        Array.from({ length: PARTICLE_COUNT }, (_, index) => (
          <Particle key={index} index={index} progress={progress} />
        ))}
      <Animated.View style={cardStyle}>
        <View
          className="w-60 items-center gap-2 rounded-sheet border border-border bg-card p-6"
          style={shadows.floating}
        >
          <IconCircle icon={icon} tone="success" size={72} />
          <Text variant="subtitle" className="text-center">
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" color="muted" className="text-center">
              {message}
            </Text>
          ) : null}
        </View>
      </Animated.View>
    </View>
  );
}

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }) {
  const colors = useThemeColors();
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const distance = 165 + (index % 4) * 25;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { rotate: `${angle}rad` },
      { translateX: progress.get() * distance },
      { rotate: `${progress.get() * index}rad` },
    ],
  }));
  const color = PARTICLE_COLORS[index % PARTICLE_COLORS.length] ?? 'primary';
  return (
    <Animated.View style={[styles.particle, { backgroundColor: colors[color] }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  particle: { position: 'absolute', width: 12, height: 7, borderRadius: 3 },
});
