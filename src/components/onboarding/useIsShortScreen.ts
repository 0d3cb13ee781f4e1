import { useWindowDimensions } from 'react-native';

const MIN_ILLUSTRATED_HEIGHT = 700;

/** A short screen omits the brand panel's picture, to keep the form in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_ILLUSTRATED_HEIGHT;
}
