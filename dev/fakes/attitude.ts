import type { AttitudeService } from '@/services/attitude';

import type { ScenarioStore } from './scenario-store';

export type AttitudeScenario = object;

export const DEFAULT_ATTITUDE_SCENARIO: AttitudeScenario = {};

export const createFakeAttitude = (
  _scenario: ScenarioStore<AttitudeScenario>,
): AttitudeService => ({});
