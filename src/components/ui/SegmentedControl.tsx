import { Pressable, View } from 'react-native';

import { useThemeScheme } from '@/hooks/useThemeColors';
import { joinClassNames } from '@/utils/classNames';

import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onGradient?: boolean;
  /** Gives a longer label a wider segment. Otherwise all segments are equally wide. */
  proportional?: boolean;
  className?: string;
}

export function SegmentedControl<Value extends string | number | boolean>({
  options,
  value,
  onChange,
  onGradient = false,
  proportional = false,
  className,
}: SegmentedControlProps<Value>) {
  // In the dark scheme, `card` and `fill` are too close to mark the selection alone.
  const isOutlined = useThemeScheme() === 'dark' && !onGradient;
  const unselectedColor = onGradient ? 'onPrimary' : 'muted';
  return (
    <View
      role="tablist"
      className={joinClassNames(
        'flex-row rounded-control px-[3px]',
        onGradient ? 'bg-glass' : 'bg-fill',
        className,
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 py-[3px] active:opacity-70 ${proportional ? 'shrink grow' : 'flex-1'}`}
          >
            <View
              className={joinClassNames(
                'grow justify-center rounded-[11px] border p-[3px]',
                isSelected && isOutlined ? 'border-muted' : 'border-transparent',
                isSelected ? 'bg-card' : 'bg-transparent',
              )}
            >
              <Text
                variant="secondary"
                weight="semibold"
                color={isSelected ? 'text' : unselectedColor}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
