import { createRange } from '@/helpers/math';
import type { Place } from '@/types/location';

import { createPlace } from './sample-places';

/** Returns "Spot 1" to "Spot <placeCount>", spread across southern Utah. */
export const createNumberedPlaces = (placeCount: number): Place[] =>
  createRange(placeCount).map((index) =>
    createPlace({
      name: `Spot ${index + 1}`,
      lat: 37.5 + (index % 37) / 20,
      lon: -112 + (index % 53) / 20,
      timezone: 'America/Denver',
    }),
  );
