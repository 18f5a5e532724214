import type { WatchSyncService } from '@/services/watch-sync';

import { type ScenarioStore, waitForState } from './scenario-store';

export interface WatchSyncScenario {
  /** False simulates an iPhone. It is read once, at launch. */
  isWatchSupported: boolean;
  watchConnection:
    'connected' | 'disconnected' | 'unavailable' | 'failing' | 'unresponsive';
  /** The Data Layer item: the phone writes it and the watch reads it. */
  watchPayloadText: string | null;
  watchSendCount: number;
}

export const DEFAULT_WATCH_SYNC_SCENARIO: WatchSyncScenario = {
  isWatchSupported: true,
  watchConnection: 'connected',
  watchPayloadText: null,
  watchSendCount: 0,
};

export const createFakeWatchSync = (
  scenario: ScenarioStore<WatchSyncScenario>,
): WatchSyncService => ({
  isSupported: scenario.getState().isWatchSupported,
  isAvailable: async () =>
    scenario.getState().watchConnection !== 'unavailable',
  listConnectedWatchNames: async () =>
    scenario.getState().watchConnection === 'connected' ? ['Pixel Watch'] : [],
  sendPayload: async (watchPayloadText) => {
    const { watchConnection } = await waitForState(
      scenario,
      (state) => state.watchConnection !== 'unresponsive',
    );
    if (watchConnection === 'unavailable' || watchConnection === 'failing')
      throw new Error(`watchConnection is "${watchConnection}"`);
    scenario.setState({
      watchPayloadText,
      watchSendCount: scenario.getState().watchSendCount + 1,
    });
  },
});
