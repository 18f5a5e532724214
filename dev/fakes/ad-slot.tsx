import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { AdSlot } from '@/services/ad-slot';

import { type ScenarioStore, waitForState } from './scenario-store';

export interface AdSlotScenario {
  /** `delayed` holds a request until the value changes. */
  adResponse: 'loaded' | 'delayed' | 'refused' | 'failed';
}

export const DEFAULT_AD_SLOT_SCENARIO: AdSlotScenario = {
  adResponse: 'loaded',
};

const AdPlaceholder = () => (
  <View
    className="items-center justify-center rounded-xl border border-selected"
    style={{ height: 64, borderStyle: 'dashed' }}
  >
    <AppText variant="caption" color="muted">
      Ad placeholder
    </AppText>
  </View>
);

export const createFakeAdSlot = (
  scenario: ScenarioStore<AdSlotScenario>,
): AdSlot => ({
  loadAd: async () => {
    const { adResponse } = await waitForState(
      scenario,
      (state) => state.adResponse !== 'delayed',
    );
    if (adResponse === 'failed') throw new Error('adResponse is "failed"');
    return adResponse === 'loaded' ? <AdPlaceholder /> : null;
  },
});
