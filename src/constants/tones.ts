import type { ColorToken } from './colors';

/** Foreground and background pairs of pills, notices, toasts and icon circles. */
export const tones = {
  neutral: { foreground: 'text', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  gold: { foreground: 'gold', background: 'goldTint' },
  card: { foreground: 'text', background: 'card' },
  scrim: { foreground: 'onPrimary', background: 'scrim' },
  glass: { foreground: 'onPrimary', background: 'glass' },
} satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof tones;
