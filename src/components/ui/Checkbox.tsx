import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SelectionMark } from './SelectionMark';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  variant?: 'square' | 'checklist';
  /** Replaces the visible `label`, which stays the accessible name. */
  children?: ReactNode;
}

export function Checkbox({
  label,
  checked,
  onChange,
  variant = 'square',
  children,
}: CheckboxProps) {
  const isChecklist = variant === 'checklist';
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={() => onChange(!checked)}
      className="min-h-11 flex-row items-center gap-3 py-1.5 active:opacity-70"
    >
      <SelectionMark
        selected={checked}
        shape={isChecklist ? 'circle' : 'square'}
        color={isChecklist ? 'success' : 'primary'}
      />
      <View className="flex-1">{children ?? <Text>{label}</Text>}</View>
    </Pressable>
  );
}
