import { createContext, useContext } from 'react';

import type { Adapters } from './types';

export const AdaptersContext = createContext<Adapters | null>(null);

/** Returns the entry point's adapters. Thunks and endpoints get the same object as `extra.adapters`. */
export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters requires an AdaptersContext provider.');
  }
  return adapters;
}
