import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { joinClassNames } from '@/utils/classNames';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** A card has no padding of its own. */
  className?: string;
  'aria-label'?: string;
  testID?: string;
}

const CARD_CLASS_NAME = 'overflow-hidden rounded-card border border-border bg-card';

export function Card({ onPress, className, ...props }: CardProps) {
  if (!onPress) {
    return <View className={joinClassNames(CARD_CLASS_NAME, className)} {...props} />;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={joinClassNames(CARD_CLASS_NAME, 'active:opacity-80', className)}
      {...props}
    />
  );
}

export function Divider({ className }: { className?: string }) {
  return <View className={joinClassNames('h-px bg-border', className)} />;
}

/** A card with a divider between its children. */
export function DividedList({ children, className }: Pick<CardProps, 'children' | 'className'>) {
  return (
    <Card className={className}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
