import type { Scenario } from '../../dev/fakes';
import { createFakeClock } from '../../dev/fakes/clock';
import type { ScenarioStore } from '../../dev/fakes/scenario-store';
import type { WatchServices } from '../src/services';

/** The watch reads the `watchPayloadText` that the fake phone service writes. */
export const createFakeWatchServices = (
  scenario: ScenarioStore<Scenario>,
): WatchServices => ({
  clock: createFakeClock(scenario),
  payloadSource: {
    readPayload: async () => scenario.getState().watchPayloadText,
    subscribe: scenario.subscribe,
  },
});
