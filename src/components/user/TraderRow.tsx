import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { joinClassNames } from '@/utils/classNames';

import { TraderName } from './TraderName';
import { TraderStats } from './TraderStats';

interface TraderRowProps {
  user: UserSummary;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  trailing?: ReactNode;
  /** Replaces the stats line. */
  children?: ReactNode;
  className?: string;
}

export function TraderRow({ user, onPress, trailing, children, className }: TraderRowProps) {
  const rowClassName = joinClassNames('min-h-11 flex-row items-center gap-3', className);
  const content = (
    <>
      <Avatar name={user.displayName} />
      <View className="flex-1 gap-0.5">
        <TraderName user={user} badge="pill" />
        {children ?? (!user.isDeleted && <TraderStats user={user} />)}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`active:opacity-70 ${rowClassName}`}>
      {content}
      <Icon name="chevron-forward" size={18} color="muted" />
    </Pressable>
  ) : (
    <View className={rowClassName}>{content}</View>
  );
}
