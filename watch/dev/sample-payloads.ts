import {
  encodeWatchPayload,
  WATCH_PAYLOAD_FORMAT,
  type WatchPayload,
} from '@/stores/persistence/watch-payload';
import type { NamedSite } from '@/types/location';

export const createPayloadText = (
  site: NamedSite,
  overrides: Partial<WatchPayload> = {},
): string =>
  encodeWatchPayload({
    ...site,
    clockFormat: '24',
    isRedMode: false,
    ...overrides,
  });

export const TRUNCATED_PAYLOAD_TEXT = '{"version":1,"data":{"payl';

export const NEWER_PAYLOAD_TEXT = JSON.stringify({
  version: WATCH_PAYLOAD_FORMAT.version + 1,
  data: {},
});
