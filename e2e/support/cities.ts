import { mkdirSync } from 'node:fs';
import path from 'node:path';

import type { City } from '@/api/generated';

/**
 * Returns one of `cities` that no other test of this run has reserved. Workers are separate
 * processes, so each reservation is a directory in the run's `outputDirectory`.
 */
export function reserveCity(cities: City[], outputDirectory: string): City {
  const reservationDirectory = path.join(outputDirectory, 'reserved-cities');
  mkdirSync(reservationDirectory, { recursive: true });
  for (const city of cities) {
    try {
      mkdirSync(path.join(reservationDirectory, String(city.code)));
      return city;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EEXIST') {
        throw error;
      }
    }
  }
  throw new Error(`Every city is already reserved in ${reservationDirectory}.`);
}
