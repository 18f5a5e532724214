import { createScenario, type Scenario } from './fakes';

declare global {
  /** Browser automation sets this before the bundle runs. */
  var duskarcInitialScenario: Partial<Scenario> | undefined;
  var setDuskarcScenario: (changes: Partial<Scenario>) => void;
}

export const isAutomated = globalThis.duskarcInitialScenario !== undefined;

export const scenario = createScenario(globalThis.duskarcInitialScenario);

globalThis.setDuskarcScenario = scenario.setState;
