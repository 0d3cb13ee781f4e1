import { lightColors } from './colors';

export const shadows = {
  control: { boxShadow: `0 1px 4px ${lightColors.shadow}` },
  floating: { boxShadow: `0 4px 16px ${lightColors.shadow}` },
};
