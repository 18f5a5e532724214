import { SECOND_MS } from '@/helpers/duration';
import type { Observable } from '@/services/observable';

import type { ScenarioStore } from './scenario-store';

export interface ClockScenario {
  /** An ISO 8601 instant at which the clock stands still, or null for real time. */
  frozenTime: string | null;
}

export const DEFAULT_CLOCK_SCENARIO: ClockScenario = { frozenTime: null };

export const createFakeClock = (
  scenario: ScenarioStore<ClockScenario>,
): Observable<number> => ({
  getValue: () => {
    const { frozenTime } = scenario.getState();
    return frozenTime === null ? Date.now() : Date.parse(frozenTime);
  },
  subscribe: (onChange) => {
    const timer = setInterval(onChange, SECOND_MS);
    const unsubscribe = scenario.subscribe(onChange);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
});
