import * as z from 'zod/mini';

import type { Place } from '@/types/location';

import { createPersistedStore } from './persistence/create-persisted-store';
import { namedSiteSchema } from './persistence/site-schema';

const placeSchema = z.extend(namedSiteSchema, {
  id: z.string(),
  elevationM: z.nullable(z.number()),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const placesStore = createPersistedStore<{ places: Place[] }>('places', {
  version: 1,
  schemas: { places: z.array(placeSchema) },
  initialData: { places: [] },
});

export const insertPlace = (place: Place) =>
  placesStore.mutateData(({ places }) => ({ places: [...places, place] }));

export const replacePlace = (updatedPlace: Place) =>
  placesStore.mutateData(({ places }) => ({
    places: places.map((place) =>
      place.id === updatedPlace.id ? updatedPlace : place,
    ),
  }));

export const removePlace = (placeId: string) =>
  placesStore.mutateData(({ places }) => ({
    places: places.filter(({ id }) => id !== placeId),
  }));
