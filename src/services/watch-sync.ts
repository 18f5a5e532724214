export type WatchSyncService = object;
