/** A display name of the maximum length, 30 characters. */
export const LONGEST_NAME = 'Abdurrahman Karamustafaoğlular';

/** An item title of the maximum length, 60 characters. */
export const LONGEST_TITLE = 'Üç kişilik, su geçirmez, çift katmanlı dört mevsimlik çadırı';

const SENTENCES =
  'Buluşmadan önce uzun uzun yazıştık. Eşyayı birlikte açıp tek tek kontrol ettik. ';

export function createLongText(length: number): string {
  return ''.padEnd(length, SENTENCES);
}
