import type { WatchSyncService } from '@/services/watch-sync';

import type { ScenarioStore } from './scenario-store';

export type WatchSyncScenario = object;

export const DEFAULT_WATCH_SYNC_SCENARIO: WatchSyncScenario = {};

export const createFakeWatchSync = (
  _scenario: ScenarioStore<WatchSyncScenario>,
): WatchSyncService => ({});
