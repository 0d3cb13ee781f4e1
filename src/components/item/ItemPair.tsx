import { View } from 'react-native';

import { Photo } from './Photo';

interface ItemPairProps {
  /** The partner's item. */
  backUrl: string | null;
  /** The viewer's item. */
  frontUrl: string | null;
  size?: number;
}

/** Two staggered photos that stand for one trade. */
export function ItemPair({ backUrl, frontUrl, size = 60 }: ItemPairProps) {
  return (
    <View style={{ width: size, height: size - 4 }}>
      <Photo url={backUrl} size={size * 0.72} />
      <View className="absolute -bottom-0.5 -right-0.5 rounded-[10px] bg-card p-0.5">
        <Photo url={frontUrl} size={size * 0.54} />
      </View>
    </View>
  );
}
