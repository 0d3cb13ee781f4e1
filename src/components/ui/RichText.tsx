import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';

import type { TranslationKey } from '@/i18n';
import { unescapeUserText } from '@/i18n/userText';

import { Text, type TextProps } from './Text';

const TAGGED_SEGMENT_PATTERN = /(<b>.*?<\/b>|<a>.*?<\/a>)/;
const TAG_PATTERN = /<\/?[ab]>/g;

interface RichTextProps extends Omit<TextProps, 'children'> {
  i18nKey: TranslationKey;
  values?: Record<string, string | number>;
  onLinkPress?: () => void;
}

/** Renders a translation with `<b>` and `<a>` tags. Tags inside `values` stay plain text. */
export function RichText({ i18nKey, values, onLinkPress, ...textProps }: RichTextProps) {
  const { t } = useTranslation();
  // With no post-processor, `values` remain escaped until the tags have been parsed.
  const taggedText: string = t(i18nKey, { ...values, postProcess: [] });
  const segments = taggedText.split(TAGGED_SEGMENT_PATTERN);

  return (
    <Text {...textProps}>
      {segments.map((segment, index) => {
        const content = unescapeUserText(segment.replace(TAG_PATTERN, ''));
        if (segment.startsWith('<b>')) {
          return (
            <NativeText key={index} className="font-bold">
              {content}
            </NativeText>
          );
        }
        if (segment.startsWith('<a>')) {
          return (
            <NativeText key={index} role="link" className="underline" onPress={onLinkPress}>
              {content}
            </NativeText>
          );
        }
        return content;
      })}
    </Text>
  );
}
