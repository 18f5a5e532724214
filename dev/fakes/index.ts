import { createStore } from 'zustand/vanilla';

import {
  createTimezoneLookup,
  type ReadBytes,
} from '@/helpers/timezone-lookup';
import type { Services } from '@/services';

import {
  createFakeBilling,
  DEFAULT_BILLING_SCENARIO,
} from '../../test/fakes/billing';
import {
  createFakeMapPicker,
  DEFAULT_MAP_PICKER_SCENARIO,
} from '../../test/fakes/map-picker';
import { createFakeAdSlot, DEFAULT_AD_SLOT_SCENARIO } from './ad-slot';
import { createFakeAttitude, DEFAULT_ATTITUDE_SCENARIO } from './attitude';
import { createFakeCamera, DEFAULT_CAMERA_SCENARIO } from './camera';
import { createFakeClock, DEFAULT_CLOCK_SCENARIO } from './clock';
import { createFakeLocation, DEFAULT_LOCATION_SCENARIO } from './location';
import { observeField, type ScenarioStore } from './scenario-store';
import { createFakeSharing, DEFAULT_SHARING_SCENARIO } from './sharing';
import { createFakeSystem, DEFAULT_SYSTEM_SCENARIO } from './system';
import { createFakeWatchSync, DEFAULT_WATCH_SYNC_SCENARIO } from './watch-sync';

const DEFAULT_SCENARIO = {
  ...DEFAULT_AD_SLOT_SCENARIO,
  ...DEFAULT_ATTITUDE_SCENARIO,
  ...DEFAULT_BILLING_SCENARIO,
  ...DEFAULT_CAMERA_SCENARIO,
  ...DEFAULT_CLOCK_SCENARIO,
  ...DEFAULT_LOCATION_SCENARIO,
  ...DEFAULT_MAP_PICKER_SCENARIO,
  ...DEFAULT_SHARING_SCENARIO,
  ...DEFAULT_SYSTEM_SCENARIO,
  ...DEFAULT_WATCH_SYNC_SCENARIO,
};

/** The state of the simulated device. Every fake follows its changes. */
export type Scenario = typeof DEFAULT_SCENARIO;

export const createScenario = (overrides: Partial<Scenario> = {}) =>
  createStore<Scenario>(() => ({ ...DEFAULT_SCENARIO, ...overrides }));

/** The time zone lookup is real; only its `readTimezoneBytes` differs. */
export const createFakeServices = (
  scenario: ScenarioStore<Scenario>,
  readTimezoneBytes: ReadBytes,
): Services => ({
  adSlot: createFakeAdSlot(scenario),
  attitude: createFakeAttitude(scenario),
  billing: createFakeBilling(scenario),
  camera: createFakeCamera(scenario),
  clock: createFakeClock(scenario),
  findTimezone: createTimezoneLookup(readTimezoneBytes),
  haptics: { playTick: () => {} },
  isOnline: observeField(scenario, 'isOnline'),
  location: createFakeLocation(scenario),
  mapPicker: createFakeMapPicker(scenario),
  sharing: createFakeSharing(scenario),
  system: createFakeSystem(scenario),
  watchSync: createFakeWatchSync(scenario),
});
