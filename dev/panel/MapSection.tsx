import { ScenarioChoice } from './ScenarioChoice';

export const MapSection = () => (
  <>
    <ScenarioChoice
      title="Maps key (reopen the map to apply)"
      field="hasMapsKey"
      options={{ Configured: true, Missing: false }}
    />
    <ScenarioChoice
      title="Map tiles"
      field="mapTiles"
      options={{ Load: 'loaded', 'Never load': 'pending' }}
    />
  </>
);
