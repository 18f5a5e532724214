import '../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { type Services, ServicesContext } from '@/services';

/** Returns the root component. `RootLayout` hides the splash screen. */
export const createApp = (services: Services) => {
  void preventAutoHideAsync();
  const routes = require.context('../app');

  const App = () => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
  return App;
};
