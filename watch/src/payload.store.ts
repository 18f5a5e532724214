import { createPersistedStore } from '@/stores/persistence/create-persisted-store';
import {
  WATCH_PAYLOAD_FORMAT,
  type WatchPayload,
} from '@/stores/persistence/watch-payload';

/** The last valid payload. The Data Layer holds only the latest, valid or not. */
export const payloadStore = createPersistedStore('watch', WATCH_PAYLOAD_FORMAT);

export const setPayload = (payload: WatchPayload | null) =>
  payloadStore.mutateData(() => ({ payload }));
