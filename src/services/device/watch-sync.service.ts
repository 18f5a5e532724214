import type { WatchSyncService } from '../watch-sync';

export const createWatchSyncService = (): WatchSyncService => ({});
