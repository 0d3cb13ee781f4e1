/**
 * Variants are named `<language>-<colorScheme>-<width>`. `SCREENSHOT_VARIANT` restricts a run to a
 * comma-separated list of them, such as `en-light-390,tr-dark-320`.
 */
export function isVariantSelected(namePrefix: string): boolean {
  const selectedNames = process.env.SCREENSHOT_VARIANT?.split(',');
  return selectedNames?.some((name) => name.startsWith(namePrefix)) ?? true;
}
