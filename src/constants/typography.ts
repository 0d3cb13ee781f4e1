export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export type FontWeight = keyof typeof fontFamilies;

interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  weight: FontWeight;
}

export const typeScale = {
  title: { fontSize: 24, lineHeight: 29, letterSpacing: -0.5, weight: 'bold' },
  subtitle: { fontSize: 20, lineHeight: 25, letterSpacing: -0.4, weight: 'bold' },
  heading: { fontSize: 17, lineHeight: 22, letterSpacing: -0.2, weight: 'bold' },
  button: { fontSize: 16, lineHeight: 21, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 19, weight: 'semibold' },
  secondary: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  micro: { fontSize: 11, lineHeight: 14, weight: 'medium' },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typeScale;

/** Upper limit of the system text size that layouts follow. */
export const MAX_FONT_SCALE = 1.6;
