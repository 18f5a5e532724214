import { act, render } from '@testing-library/react-native';

import { createScenario } from '../dev/fakes';
import { createFakeWatchServices } from '../watch/dev/fake-services';
import { createWatchApp } from '../watch/src/createWatchApp';
import { advanceTime } from './app';
import { resetStores } from './zustand';

/** Launches the watch app on a simulated device. `services` replaces individual fakes. */
export const renderWatchApp = async ({
  services = {},
  ...scenarioOverrides
}) => {
  jest.useFakeTimers();
  const scenario = createScenario(scenarioOverrides);
  const WatchApp = createWatchApp({
    ...createFakeWatchServices(scenario),
    ...services,
  });
  const launchApp = async () => {
    const view = render(<WatchApp />);
    await advanceTime(0);
    return view;
  };
  let view = await launchApp();

  return {
    changeScenario: async (changes) => {
      await act(async () => scenario.setState(changes));
      await advanceTime(0);
    },
    /** Keeps storage and the device, and loses everything in memory. */
    restartApp: async () => {
      view.unmount();
      resetStores();
      view = await launchApp();
    },
  };
};
