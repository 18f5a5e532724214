import * as z from 'zod/mini';

import type { GpsFix } from '@/types/location';

import { createPersistedStore } from './persistence/create-persisted-store';
import { siteSchema } from './persistence/site-schema';

/** The value of `activePlaceId` that selects the current position. */
export const GPS_PLACE_ID = 'gps';

interface LocationData {
  activePlaceId: string;
  lastGps: GpsFix | null;
}

const gpsFixSchema = z.extend(siteSchema, {
  accuracyM: z.nullable(z.number()),
  at: z.iso.datetime(),
});

export const locationStore = createPersistedStore<LocationData>('location', {
  version: 1,
  schemas: { activePlaceId: z.string(), lastGps: z.nullable(gpsFixSchema) },
  initialData: { activePlaceId: GPS_PLACE_ID, lastGps: null },
});

export const setActivePlaceId = (activePlaceId: string) =>
  locationStore.mutateData(() => ({ activePlaceId }));

export const setLastGps = (lastGps: GpsFix) =>
  locationStore.mutateData(() => ({ lastGps }));
