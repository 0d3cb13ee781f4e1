import type { ColorToken } from '@/constants/colors';
import { Ionicons, type IconName } from '@/constants/icons';
import { useThemeColors } from '@/hooks/useThemeColors';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The enclosing control or text carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const colors = useThemeColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
