const fixedColors = {
  /** Text and icons on `primary`, on the gradient and on `scrim`. */
  onPrimary: '#FFFFFF',
  onGradientMuted: '#F8E3E4',
  goldOnGradient: '#E6C078',
  /** Translucent control background on the gradient. */
  glass: 'rgba(255, 255, 255, 0.14)',
  /** Sheet backdrop, and the background of labels on photos. */
  scrim: 'rgba(21, 10, 12, 0.66)',
  shadow: 'rgba(28, 20, 22, 0.14)',
  black: '#000000',
};

export const lightColors = {
  ...fixedColors,
  background: '#FAF6F5',
  card: '#FFFFFF',
  fill: '#F3EEED',
  border: '#E9E2E0',
  text: '#1C1416',
  muted: '#6B6164',
  primary: '#B13239',
  accent: '#B13239',
  accentTint: '#FBE9EA',
  success: '#0B7550',
  successTint: '#E1F4EB',
  warning: '#8F4B06',
  warningTint: '#FEF1DC',
  gold: '#8A6418',
  goldTint: '#FBF1DA',
  gradientStart: '#B13239',
  gradientEnd: '#4D0812',
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...fixedColors,
  background: '#151012',
  card: '#211A1C',
  fill: '#2C2426',
  border: '#382E31',
  text: '#F7F1F1',
  muted: '#B0A4A7',
  primary: '#C23B43',
  accent: '#F2949A',
  accentTint: '#3D1B1F',
  success: '#6BD6A8',
  successTint: '#14322A',
  warning: '#F5BC72',
  warningTint: '#3A2912',
  gold: '#E6C078',
  goldTint: '#372C14',
  gradientStart: '#6E1A21',
  gradientEnd: '#2A060B',
};

export const themeColors = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof themeColors;

export function toKebabCase(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function getColorVariableName(token: string): `--${string}` {
  return `--color-${toKebabCase(token)}`;
}
