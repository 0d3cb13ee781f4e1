import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../assets/fonts/Ionicons.json';
import font from '../../assets/fonts/Ionicons.ttf';

/** After naming another Ionicons glyph in the source, run `npm run generate:icons` to add it. */
export type IconName = keyof typeof glyphMap;

export const Ionicons = createIconSet<IconName, 'ionicons'>(glyphMap, 'ionicons', font);

export function isIconName(name: string): name is IconName {
  return name in glyphMap;
}
