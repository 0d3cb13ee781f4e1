import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { joinClassNames } from '@/utils/classNames';

import { Card, DividedList } from './Card';

/** A placeholder block. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }) {
  return <View className={joinClassNames('bg-border', className)} />;
}

/** Pulses its `Skeleton` blocks together and announces them once as loading. */
export function SkeletonGroup({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={animatedStyle}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  thumbnailSize?: number;
  /** For rows that start with an avatar or an icon circle. */
  round?: boolean;
  /** `divided`: rows of a single card. `cards`: one card per row. */
  layout?: 'divided' | 'cards';
}

export function ListSkeleton({
  rowCount = 4,
  thumbnailSize = 52,
  round,
  layout = 'divided',
}: ListSkeletonProps) {
  const rows = Array.from({ length: rowCount }, (_, index) => (
    <RowSkeleton key={index} thumbnailSize={thumbnailSize} round={round} className="px-3 py-2.5" />
  ));
  return (
    <SkeletonGroup className="gap-3">
      {layout === 'cards' ? (
        rows.map((row) => <Card key={row.key}>{row}</Card>)
      ) : (
        <DividedList>{rows}</DividedList>
      )}
    </SkeletonGroup>
  );
}

interface RowSkeletonProps {
  thumbnailSize: number;
  round?: boolean;
  className?: string;
}

/** A thumbnail beside two lines of text. */
export function RowSkeleton({ thumbnailSize, round = false, className }: RowSkeletonProps) {
  return (
    <View className={joinClassNames('flex-row items-center gap-3', className)}>
      <View style={{ width: thumbnailSize, height: thumbnailSize }}>
        <Skeleton className={`flex-1 ${round ? 'rounded-full' : 'rounded-xl'}`} />
      </View>
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-3/4 rounded-full" />
        <Skeleton className="h-3 w-1/2 rounded-full" />
      </View>
    </View>
  );
}
