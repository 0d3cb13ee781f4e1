import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { joinClassNames } from '@/utils/classNames';

import { Field, type FieldProps, getFieldBoxClassName } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SelectFieldProps extends FieldProps {
  value: string | null | undefined;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  hideChevron?: boolean;
  disabled?: boolean;
}

/** A field that shows `value` and opens a picker. */
export function SelectField({
  value,
  onPress,
  placeholder,
  icon,
  hideChevron = false,
  disabled = false,
  ...fieldProps
}: SelectFieldProps) {
  const { t } = useTranslation();
  const text = value || (placeholder ?? t('common.select'));
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={disabled}
        onPress={onPress}
        className={joinClassNames(
          getFieldBoxClassName(Boolean(fieldProps.error)),
          'py-2 active:opacity-70',
          disabled && 'opacity-50',
        )}
      >
        {icon && <Icon name={icon} />}
        <Text color={value ? 'text' : 'muted'} numberOfLines={2} className="flex-1">
          {text}
        </Text>
        {!hideChevron && <Icon name="chevron-down" size={18} />}
      </Pressable>
    </Field>
  );
}
