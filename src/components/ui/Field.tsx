import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { joinClassNames } from '@/utils/classNames';

import { IconText } from './IconText';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  /** Text at the end of the label row, such as `3 / 6` or `Optional`. */
  labelDetail?: string;
  labelDetailColor?: ColorToken;
  hint?: string;
  error?: string;
  className?: string;
}

/** The label, hint and error around any form control. */
export function Field({
  label,
  hideLabel = false,
  labelDetail,
  labelDetailColor = 'muted',
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={joinClassNames('gap-1.5', className)}>
      {!hideLabel && (
        <View className="flex-row justify-between gap-3">
          <Text variant="secondary" weight="semibold" className="shrink">
            {label}
          </Text>
          <Text variant="secondary" weight="medium" color={labelDetailColor} tabular>
            {labelDetail}
          </Text>
        </View>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <View role="alert" aria-live="polite">
      <IconText icon="alert-circle" variant="secondary" color="accent">
        {message}
      </IconText>
    </View>
  );
}

export function getFieldBoxClassName(isHighlighted: boolean): string {
  return joinClassNames(
    'min-h-[52px] flex-row items-center gap-2.5 rounded-control border bg-card px-3.5',
    isHighlighted ? 'border-accent' : 'border-border',
  );
}
