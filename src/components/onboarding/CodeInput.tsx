import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Keeps the digits of `text`. A whole code that is pasted after `previousCode` replaces it. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isPastedAfter = digits.length >= previousCode.length + CODE_LENGTH;
  const startIndex = isPastedAfter ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}

/** Six boxes under one transparent input, so that paste and autofill deliver the whole code. */
export function CodeInput({ code, error, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const label = t('onboarding.code.label');
  return (
    <Field label={label} hideLabel error={error}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`min-h-14 flex-1 items-center justify-center rounded-control border bg-background ${error || index === code.length ? 'border-accent' : 'border-border'}`}
            >
              <Text variant="title" tabular>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={code}
          onChangeText={(text) => onChange(extractCode(text, code))}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          // iOS delivers no touches to a view whose opacity is 0.01 or less.
          style={[StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }]}
        />
      </View>
    </Field>
  );
}
