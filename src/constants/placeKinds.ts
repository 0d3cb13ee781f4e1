/** The kinds of public place that the app recommends for a meeting. */
export const PLACE_KINDS = [
  { name: 'shoppingCentre', icon: 'bag-handle-outline' },
  { name: 'station', icon: 'subway-outline' },
  { name: 'cafe', icon: 'cafe-outline' },
  { name: 'policeStation', icon: 'shield-outline' },
  { name: 'square', icon: 'people-outline' },
  { name: 'library', icon: 'library-outline' },
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number]['name'];
