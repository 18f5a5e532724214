import type { AdSlot } from '@/services/ad-slot';

import type { ScenarioStore } from './scenario-store';

export type AdSlotScenario = object;

export const DEFAULT_AD_SLOT_SCENARIO: AdSlotScenario = {};

export const createFakeAdSlot = (
  _scenario: ScenarioStore<AdSlotScenario>,
): AdSlot => ({});
