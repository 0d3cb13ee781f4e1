import { View } from 'react-native';

import type { Tone } from '@/constants/tones';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { RowLabel } from './RowLabel';

interface FeatureRowProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: Tone;
}

/** A rule or tip: an icon circle beside a title and its description. */
export function FeatureRow({ icon, title, description, tone }: FeatureRowProps) {
  return (
    <View className={`flex-row gap-3 ${description ? 'items-start' : 'items-center'}`}>
      <IconCircle icon={icon} tone={tone} />
      <RowLabel label={title} description={description} weight="semibold" />
    </View>
  );
}
