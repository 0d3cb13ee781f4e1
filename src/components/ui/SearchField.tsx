import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinClassNames } from '@/utils/classNames';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  /** `card` on the gradient, `fill` on a card or sheet. */
  surface?: 'card' | 'fill';
}

export function SearchField({ surface = 'card', className, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View
      className={joinClassNames(
        'min-h-[46px] flex-row items-center rounded-full pl-4 pr-1',
        surface === 'card' ? 'bg-card' : 'bg-fill',
        className,
      )}
    >
      <Icon name="search" size={19} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        enterKeyHint="search"
        autoCorrect={false}
        autoCapitalize="none"
        {...inputProps}
        className="min-h-[46px] min-w-0 flex-1 px-2.5 py-2"
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
