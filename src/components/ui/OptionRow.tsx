import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { RowLabel } from './RowLabel';
import { SelectionMark } from './SelectionMark';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  selected: boolean;
  onPress: () => void;
}

/** A borderless radio row, for lists in sheets. */
export function OptionRow({ label, description, icon, selected, onPress }: OptionRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      {icon && <Icon name={icon} size={22} color={selected ? 'accent' : 'text'} />}
      <RowLabel
        label={label}
        description={description}
        weight={selected ? 'semibold' : 'regular'}
      />
      <SelectionMark selected={selected} />
    </Pressable>
  );
}
