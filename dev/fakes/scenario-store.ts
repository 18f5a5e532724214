import type { Observable } from '@/services/observable';

/** The part of the scenario that one fake reads and changes. */
export interface ScenarioStore<State> {
  getState: () => State;
  setState(changes: Partial<State>): void;
  subscribe: (onChange: () => void) => () => void;
}

export const observeField = <State, Field extends keyof State>(
  scenario: ScenarioStore<State>,
  field: Field,
): Observable<State[Field]> => ({
  getValue: () => scenario.getState()[field],
  subscribe: scenario.subscribe,
});

/** Resolves with the first state, current or future, that satisfies `predicate`. */
export const waitForState = <State>(
  scenario: ScenarioStore<State>,
  predicate: (state: State) => boolean,
): Promise<State> =>
  new Promise((resolve) => {
    const checkState = () => {
      if (!predicate(scenario.getState())) return;
      unsubscribe();
      resolve(scenario.getState());
    };
    const unsubscribe = scenario.subscribe(checkState);
    checkState();
  });
