import { SECOND_MS } from '@/helpers/duration';
import { rejectAfterTimeout } from '@/helpers/timeout';
import type { WatchSyncService } from '@/services/watch-sync';
import {
  finishWatchSync,
  isLatestWatchSync,
  startWatchSync,
  useWatchStatusStore,
  type WatchStatus,
} from '@/stores/watch-status.store';

export const WATCH_SYNC_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Sends `payloadText` if it has changed or `isForced` is set, and refreshes the
 * status. With null, the watch keeps its last location. Never rejects.
 */
export const syncWatch = async (
  watchSync: WatchSyncService,
  payloadText: string | null,
  { isForced = false } = {},
): Promise<void> => {
  const { sentPayloadText } = useWatchStatusStore.getState();
  const syncId = startWatchSync();
  const needsSending = isForced || payloadText !== sentPayloadText;

  const deliverPayload = async (): Promise<WatchStatus> => {
    if (!(await watchSync.isAvailable())) return { kind: 'unavailable' };
    if (payloadText === null) return { kind: 'noLocation' };
    // Availability checks can resolve out of order; the latest payload must win.
    if (needsSending && isLatestWatchSync(syncId))
      await watchSync.sendPayload(payloadText);

    const watchNames = await watchSync.listConnectedWatchNames();
    return watchNames.length > 0
      ? { kind: 'sent', watchNames }
      : { kind: 'queued' };
  };

  const status = await rejectAfterTimeout(
    deliverPayload(),
    WATCH_SYNC_TIMEOUT_MS,
  ).catch((): WatchStatus => ({ kind: 'failed' }));
  finishWatchSync(syncId, status, payloadText);
};
