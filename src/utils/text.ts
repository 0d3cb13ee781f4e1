/** Counts Unicode code points, which is how the server measures text length. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Folds case and Turkish diacritics, so that `IŞIKLI` and `isikli` are equal. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .trim();
}

export function matchesSearchQuery(text: string, query: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(query));
}

const turkishCollator = new Intl.Collator('tr');

export function compareTurkish(first: string, second: string): number {
  return turkishCollator.compare(first, second);
}

export function getAvatarInitial(name: string): string {
  const [firstCharacter = ''] = Array.from(name.trim().normalize('NFC'));
  return firstCharacter.toLocaleUpperCase('tr');
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
