import { useState } from 'react';

/**
 * Mirrors the `value` of a controlled input whose props arrive late, as they do through a portal.
 * A late copy of an earlier keystroke is ignored; any other `value` replaces the text.
 */
export function useTypedText(
  value: string | undefined,
): [string | undefined, (text: string) => void] {
  const [previousValue, setPreviousValue] = useState(value);
  // Texts that were typed and have not come back as `value` yet, oldest first.
  const [pendingTexts, setPendingTexts] = useState<string[]>([]);

  if (value !== previousValue) {
    const index = pendingTexts.findIndex((text) => text === value);
    setPreviousValue(value);
    setPendingTexts(index === -1 ? [] : pendingTexts.slice(index + 1));
  }

  return [pendingTexts.at(-1) ?? value, (text) => setPendingTexts((texts) => [...texts, text])];
}
