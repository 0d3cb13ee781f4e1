import type { BrowserContext } from '@playwright/test';

import { typeScale } from '@/constants/typography';

/** The emulated system text size: `SCREENSHOT_TEXT_SCALE=1.3` is 130%. */
export const TEXT_SCALE = Number(process.env.SCREENSHOT_TEXT_SCALE ?? 1);

// Icons use another font, and the tab bar limits the scale of its labels.
const SCALED_TEXT_SELECTOR = '[style*="Inter-"]:not([data-testid="tab-bar"] *)';

function createScaleRule(property: string, pixels: number): string {
  const selector = `${SCALED_TEXT_SELECTOR}[style*="${property}: ${pixels}px"]`;
  return `${selector} { ${property}: ${pixels * TEXT_SCALE}px !important; }`;
}

/**
 * Multiplies the type scale by `TEXT_SCALE`. react-native-web always reports a `fontScale` of 1,
 * so a layout that switches on `fontScale` keeps its wider form.
 */
export async function emulateTextScale(context: BrowserContext): Promise<void> {
  if (TEXT_SCALE === 1) {
    return;
  }
  const rules = Object.values(typeScale).flatMap(({ fontSize, lineHeight }) => [
    createScaleRule('font-size', fontSize),
    createScaleRule('line-height', lineHeight),
  ]);
  await context.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets = [styleSheet];
  }, rules.join('\n'));
}
