/** Value bands in ascending order. */
export const BANDS = [0, 1, 2, 3, 4, 5] as const;

/** Inclusive lower limit in TL of each band, indexed by band. */
export const BAND_MINIMUMS: readonly number[] = [1, 1_000, 5_000, 10_000, 25_000, 50_001];
