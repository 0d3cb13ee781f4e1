import { View } from 'react-native';

import { joinClassNames } from '@/utils/classNames';

import { Icon } from './Icon';

interface SelectionMarkProps {
  selected: boolean;
  shape?: 'circle' | 'square';
  color?: 'primary' | 'success';
}

/** The visual part of a radio button or checkbox. */
export function SelectionMark({
  selected,
  shape = 'circle',
  color = 'primary',
}: SelectionMarkProps) {
  const isSuccess = color === 'success';
  const selectedClassName = isSuccess ? 'bg-success' : 'bg-primary';
  return (
    <View
      className={joinClassNames(
        'size-[21px] items-center justify-center',
        shape === 'circle' ? 'rounded-full' : 'rounded',
        selected ? selectedClassName : 'border-[1.5px] border-muted',
      )}
    >
      {selected && <Icon name="checkmark" size={16} color={isSuccess ? 'card' : 'onPrimary'} />}
    </View>
  );
}
