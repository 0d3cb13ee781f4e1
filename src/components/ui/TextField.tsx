import { useState } from 'react';
import { View } from 'react-native';

import { countCodePoints } from '@/utils/text';

import { Field, type FieldProps, getFieldBoxClassName } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<FieldProps, 'labelDetailColor'>, TextInputProps {
  value: string;
  /** Shows a counter in code points. Longer text is kept, for validation to report. */
  maxCodePoints?: number;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
}

export function TextField({
  label,
  hideLabel,
  labelDetail,
  hint,
  error,
  className,
  maxCodePoints,
  icon,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const codePointCount = countCodePoints(inputProps.value);
  const hasCounter = maxCodePoints !== undefined;

  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      labelDetail={hasCounter ? `${codePointCount} / ${maxCodePoints}` : labelDetail}
      labelDetailColor={hasCounter && codePointCount > maxCodePoints ? 'accent' : 'muted'}
      hint={hint}
      error={error}
      className={className}
    >
      <View className={getFieldBoxClassName(isFocused || Boolean(error))}>
        {icon && <Icon name={icon} />}
        {prefix ? (
          <View className="border-r border-border pr-2.5">
            <Text weight="semibold">{prefix}</Text>
          </View>
        ) : null}
        <TextInput
          aria-label={label}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          className={`min-w-0 flex-1 px-0 ${inputProps.multiline ? 'max-h-40 min-h-24 py-3.5' : 'min-h-[50px] py-2'}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix ? (
          <Text weight="semibold" color="muted">
            {suffix}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}
