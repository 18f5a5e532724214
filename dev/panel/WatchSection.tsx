import { ScenarioChoice } from './ScenarioChoice';

export const WatchSection = () => (
  <ScenarioChoice
    title="Watch"
    field="watchConnection"
    options={{
      Connected: 'connected',
      'Out of range': 'disconnected',
      'Not set up': 'unavailable',
      Failing: 'failing',
      Unresponsive: 'unresponsive',
    }}
  />
);
