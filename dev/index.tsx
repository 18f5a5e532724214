import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { createApp } from '@/createApp';

import { createFakeServices } from './fakes';
import { fetchTimezoneBytes } from './fetch-timezone-bytes';
import { ScenarioPanel } from './panel/ScenarioPanel';
import { isAutomated, scenario } from './scenario';

const App = createApp(createFakeServices(scenario, fetchTimezoneBytes));

const DevApp = () => (
  <View className="flex-1">
    <App />
    {!isAutomated && <ScenarioPanel />}
  </View>
);

registerRootComponent(DevApp);
