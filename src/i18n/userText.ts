/** A Unicode noncharacter, which is reserved for internal use and occurs in no real text. */
const ESCAPE_MARKER = '\uFFFF';

/** Makes `{{name}}`, `$t(key)` and `<b>` inert inside an interpolated value. */
export function escapeUserText(value: string): string {
  return value.replace(/[{$<]/g, (character) => character + ESCAPE_MARKER);
}

export function unescapeUserText(text: string): string {
  return text.split(ESCAPE_MARKER).join('');
}
