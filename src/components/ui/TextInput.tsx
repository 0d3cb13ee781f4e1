import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import {
  type FocusEvent,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { fontFamilies, MAX_FONT_SCALE, typeScale } from '@/constants/typography';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useTypedText } from '@/hooks/useTypedText';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A borderless input in the theme's font and colours. Inside a `Sheet`, it keeps the sheet above the keyboard. */
export function TextInput({ value, style, onChangeText, onFocus, ...props }: TextInputProps) {
  const colors = useThemeColors();
  const sheet = useBottomSheetInternal(true);
  const [typedText, setTypedText] = useTypedText(value);

  function handleChangeText(text: string) {
    if (sheet) {
      setTypedText(text);
    }
    onChangeText?.(text);
  }

  function handleFocus(event: FocusEvent) {
    // A sheet follows the keyboard only once an input has registered as its `target`.
    sheet?.animatedKeyboardState.set((state) => ({ ...state, target: event.nativeEvent.target }));
    onFocus?.(event);
  }

  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      value={typedText}
      onChangeText={handleChangeText}
      onFocus={handleFocus}
      style={[
        {
          color: colors.text,
          fontFamily: fontFamilies.regular,
          fontSize: typeScale.body.fontSize,
        },
        style,
      ]}
    />
  );
}
