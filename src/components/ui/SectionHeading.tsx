import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge } from './CountBadge';
import { Text } from './Text';

interface SectionHeadingProps {
  title: string;
  count?: number;
  description?: string;
  trailing?: ReactNode;
  className?: string;
}

export function SectionHeading({
  title,
  count = 0,
  description,
  trailing,
  className,
}: SectionHeadingProps) {
  return (
    <View className={className}>
      <View className={`flex-row items-center gap-x-2 ${trailing ? 'flex-wrap' : ''}`}>
        <Text variant="heading" role="heading" className="shrink">
          {title}
        </Text>
        <CountBadge count={count} />
        <View className="ml-auto">{trailing}</View>
      </View>
      {description ? (
        <Text variant="secondary" color="muted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
