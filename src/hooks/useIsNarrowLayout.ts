import { useWindowDimensions } from 'react-native';

/** The window width, in points at normal text size, below which cards and rows rearrange. */
const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
