import { Text, type TextProps } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatPriceDifference } from '@/utils/money';

interface PriceDifferenceProps extends Omit<TextProps, 'children'> {
  /** The viewer's price minus the partner's: positive means that the viewer receives cash. */
  difference: number;
}

export function PriceDifference({ difference, ...textProps }: PriceDifferenceProps) {
  const language = useLanguage();
  return (
    <Text variant="heading" color={difference > 0 ? 'success' : 'text'} tabular {...textProps}>
      {formatPriceDifference(difference, language)}
    </Text>
  );
}
