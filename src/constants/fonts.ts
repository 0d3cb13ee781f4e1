import interBold from '../../assets/fonts/Inter-Bold.ttf';
import interMedium from '../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';
import { Ionicons } from './icons';
import { fontFamilies } from './typography';

export const fontAssets = {
  ...Ionicons.font,
  [fontFamilies.regular]: interRegular,
  [fontFamilies.medium]: interMedium,
  [fontFamilies.semibold]: interSemiBold,
  [fontFamilies.bold]: interBold,
};
