import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDayLabel, getDayOffset } from '@/utils/dates';

interface DayLabelProps {
  createdAt: string;
  /** Of the message above, if there is one. */
  previousCreatedAt: string | undefined;
}

/** Renders only above the first message of a day. */
export function DayLabel({ createdAt, previousCreatedAt }: DayLabelProps) {
  const language = useLanguage();
  if (previousCreatedAt !== undefined && getDayOffset(createdAt, previousCreatedAt) <= 0) {
    return null;
  }
  return (
    <Text variant="caption" weight="medium" color="muted" className="py-1 text-center">
      {formatDayLabel(createdAt, language)}
    </Text>
  );
}
