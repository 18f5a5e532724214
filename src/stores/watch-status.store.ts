import { create } from 'zustand';

/** The outcome of the latest sync since launch. */
export type WatchStatus =
  | { kind: 'syncing' | 'unavailable' | 'noLocation' | 'queued' | 'failed' }
  | { kind: 'sent'; watchNames: string[] };

interface WatchStatusState {
  status: WatchStatus;
  /** The payload in the Data Layer; null if unknown or while one is in flight. */
  sentPayloadText: string | null;
  latestSyncId: number;
}

export const useWatchStatusStore = create<WatchStatusState>(() => ({
  status: { kind: 'syncing' },
  sentPayloadText: null,
  latestSyncId: 0,
}));

/** Returns the `syncId` to pass to `finishWatchSync`. */
export const startWatchSync = (): number => {
  const syncId = useWatchStatusStore.getState().latestSyncId + 1;
  useWatchStatusStore.setState({
    status: { kind: 'syncing' },
    sentPayloadText: null,
    latestSyncId: syncId,
  });
  return syncId;
};

export const isLatestWatchSync = (syncId: number): boolean =>
  syncId === useWatchStatusStore.getState().latestSyncId;

/** Does nothing if a later sync has started. */
export const finishWatchSync = (
  syncId: number,
  status: WatchStatus,
  payloadText: string | null,
): void => {
  if (!isLatestWatchSync(syncId)) return;
  const isSent = status.kind === 'sent' || status.kind === 'queued';
  useWatchStatusStore.setState({
    status,
    sentPayloadText: isSent ? payloadText : null,
  });
};
