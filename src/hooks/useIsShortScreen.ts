import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** A short screen gets a smaller header, to keep the content in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
