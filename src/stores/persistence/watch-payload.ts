// What the phone sends to the watch. The Data Layer keeps it across app updates
// on either side, so it has the versioned envelope of every stored value.
import * as z from 'zod/mini';

import { namedSiteSchema } from './site-schema';
import {
  decodeStoredValue,
  encodeStoredValue,
  type StorageFormat,
} from './stored-value';

const payloadSchema = z.extend(namedSiteSchema, {
  clockFormat: z.enum(['12', '24']),
  isRedMode: z.boolean(),
});

export type WatchPayload = z.infer<typeof payloadSchema>;

export const WATCH_PAYLOAD_FORMAT: StorageFormat<{
  payload: WatchPayload | null;
}> = {
  version: 1,
  schemas: { payload: z.nullable(payloadSchema) },
  initialData: { payload: null },
};

/** Omits any other field of the argument, such as a place's id. */
export const encodeWatchPayload = ({
  name,
  lat,
  lon,
  timezone,
  clockFormat,
  isRedMode,
}: WatchPayload): string =>
  encodeStoredValue(
    { payload: { name, lat, lon, timezone, clockFormat, isRedMode } },
    WATCH_PAYLOAD_FORMAT,
  );

/** `payload` is null unless `status` is `intact`. */
export const decodeWatchPayload = (payloadText: string) => {
  const { status, data } = decodeStoredValue(payloadText, WATCH_PAYLOAD_FORMAT);
  return { status, payload: data.payload };
};
