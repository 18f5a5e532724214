import type { CameraService } from '@/services/camera';

import type { ScenarioStore } from './scenario-store';

export type CameraScenario = object;

export const DEFAULT_CAMERA_SCENARIO: CameraScenario = {};

export const createFakeCamera = (
  _scenario: ScenarioStore<CameraScenario>,
): CameraService => ({});
