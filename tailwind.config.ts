// @ts-expect-error NativeWind ships an empty declaration file for its preset.
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { getColorVariableName, lightColors, toKebabCase } from './src/constants/colors';
import { fontFamilies, typeScale } from './src/constants/typography';

const colors = Object.fromEntries(
  Object.keys(lightColors).map((token) => [
    toKebabCase(token),
    `var(${getColorVariableName(token)})`,
  ]),
);

const fontSize = Object.fromEntries(
  Object.entries(typeScale).map(([variant, style]): [string, [string, string]] => [
    variant,
    [`${style.fontSize}px`, `${style.lineHeight}px`],
  ]),
);

export default {
  content: {
    relative: true,
    files: ['./src/**/*.{ts,tsx}', './dev/*.tsx', './dev/adapters/**/*.tsx'],
  },
  presets: [nativewindPreset],
  darkMode: 'class',
  // Each weight is its own font family, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: fontFamilies,
    fontSize,
    extend: {
      borderRadius: { control: '14px', card: '16px', header: '24px', sheet: '28px' },
    },
  },
} satisfies Config;
