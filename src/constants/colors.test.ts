import { type ColorToken, themeColors } from './colors';

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, coefficient, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      coefficient * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textColors: ColorToken[] = ['text', 'muted', 'accent', 'success', 'warning', 'gold'];
const surfaces: ColorToken[] = ['background', 'card', 'fill'];
const colorPairs: [ColorToken, ColorToken][] = [
  ...textColors.flatMap((text) =>
    surfaces.map((surface): [ColorToken, ColorToken] => [text, surface]),
  ),
  ['accent', 'accentTint'],
  ['muted', 'accentTint'],
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['gold', 'goldTint'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'gradientStart'],
  ['onGradientMuted', 'gradientStart'],
];

describe.each(Object.entries(themeColors))('%s theme', (_scheme, colors) => {
  test.each(colorPairs)(
    '%s on %s has a contrast ratio of at least 4.5',
    (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});
