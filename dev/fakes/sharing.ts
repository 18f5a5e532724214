import type { SharingService } from '@/services/sharing';

import type { ScenarioStore } from './scenario-store';

export type SharingScenario = object;

export const DEFAULT_SHARING_SCENARIO: SharingScenario = {};

export const createFakeSharing = (
  _scenario: ScenarioStore<SharingScenario>,
): SharingService => ({});
