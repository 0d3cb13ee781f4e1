import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatDayLabel } from '@/utils/dates';

export function DayLabel({ timestamp }: { timestamp: string }) {
  const language = useLanguage();
  return (
    <Text variant="caption" weight="medium" color="muted" className="py-1 text-center">
      {formatDayLabel(timestamp, language)}
    </Text>
  );
}
