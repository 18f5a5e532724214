import type { MapPicker } from '@/services/map-picker';

import type { ScenarioStore } from '../../dev/fakes/scenario-store';

export type MapPickerScenario = object;

export const DEFAULT_MAP_PICKER_SCENARIO: MapPickerScenario = {};

export const createFakeMapPicker = (
  _scenario: ScenarioStore<MapPickerScenario>,
): MapPicker => ({});
