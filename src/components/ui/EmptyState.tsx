import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/tones';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { joinClassNames } from '@/utils/classNames';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'variant'>;
  tone?: Tone;
  /** `card` is a bordered block above other content. `page` stands alone. */
  variant?: 'page' | 'card';
  className?: string;
  /** Further actions, under `action`. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'accent',
  variant = 'page',
  className,
  children,
}: EmptyStateProps) {
  const isCard = variant === 'card';
  const isShortWindow = useIsShortWindow();
  const content = (
    <>
      <IconCircle icon={icon} tone={tone} size={isCard || isShortWindow ? 60 : 72} />
      <Text variant="heading" role="heading" className="mt-1 text-center">
        {title}
      </Text>
      {message ? (
        <Text
          variant={isCard ? 'secondary' : 'body'}
          color="muted"
          className={joinClassNames('text-center', !isCard && 'max-w-[300px]')}
        >
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className={isCard ? 'mt-2 self-stretch' : 'mt-3 min-w-44'} />}
      {children}
    </>
  );

  return isCard ? (
    <Card className={joinClassNames('items-center gap-2 p-4 pt-5', className)}>{content}</Card>
  ) : (
    <View
      className={joinClassNames(
        'grow items-center justify-center gap-2',
        isShortWindow ? 'px-4 py-3' : 'px-6 py-12',
        className,
      )}
    >
      {content}
    </View>
  );
}
