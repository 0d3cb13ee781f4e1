/** Realistic Turkish text at each field's maximum length. */
export const LONGEST_DISPLAY_NAME = 'Abdurrahman Karamustafaoğlular';
export const LONGEST_ITEM_TITLE = 'Profesyonel aynasız fotoğraf makinesi, üç objektif ve tripod';
export const LONGEST_NOTE = 'Kutusu, faturası ve garanti belgesi duruyor. '.repeat(5).slice(0, 200);
export const HIGHEST_PRICE = 10_000_000;

const SENTENCES =
  'Buluşmadan önce uzun uzun yazıştık. Eşyayı birlikte açıp tek tek kontrol ettik. ';

export function createLongText(length: number): string {
  return ''.padEnd(length, SENTENCES);
}
