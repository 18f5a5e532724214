import AsyncStorage from '@react-native-async-storage/async-storage';
import SegmentedControl from '@react-native-segmented-control/segmented-control';
import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { ServicesContext } from '@/services';

import { createFakeServices, createScenario } from '../dev/fakes';
import { createStorageEntries } from '../dev/saved-state';
import { readTimezoneBytes } from './timezone-data';
import { resetStores } from './zustand';

// expo-router's testing library installs a mock whose functions return undefined.
jest.dontMock('react-native-reanimated');

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** Long enough for a sheet to open or close. */
const ANIMATION_DURATION_MS = 400;

export const advanceTime = (durationMs = ANIMATION_DURATION_MS) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const performAction = async (action) => {
  await act(async () => void action());
  await advanceTime();
};

const launchApp = async (services, path) => {
  const Wrapper = ({ children }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  renderRouter('./app', { initialUrl: path, wrapper: Wrapper });
  await advanceTime(0);
  await advanceTime();
};

/**
 * Launches the whole app on a simulated device. `savedState` is the
 * `SavedState` in storage; `services` replaces individual fakes.
 */
export const renderApp = async ({
  path = '/',
  scenario: scenarioOverrides = {},
  services: serviceOverrides = {},
  windowSize = PHONE,
  ...savedState
} = {}) => {
  const dimensions = { scale: 2, fontScale: 1, ...windowSize };
  Dimensions.set({ window: dimensions, screen: dimensions });
  await AsyncStorage.multiSet(createStorageEntries(savedState));

  const scenario = createScenario({
    frozenTime: '2027-05-12T09:00Z',
    ...scenarioOverrides,
  });
  const services = {
    ...createFakeServices(scenario, readTimezoneBytes),
    ...serviceOverrides,
  };
  await launchApp(services, path);

  return {
    services,
    getScenario: scenario.getState,
    changeScenario: (changes) =>
      performAction(() => scenario.setState(changes)),
    /** Keeps storage and the device, and loses everything in memory. */
    restartApp: async (nextPath = '/') => {
      screen.unmount();
      resetStores();
      await launchApp(services, nextPath);
    },
  };
};

export const pressElement = (element) =>
  performAction(() => fireEvent.press(element));

export const pressButton = (name) =>
  pressElement(screen.getByRole('button', { name }));

export const pressTab = (name) =>
  pressElement(screen.getByRole('tab', { name }));

export const fillField = (label, text) => {
  const field = screen.getByLabelText(label);
  return performAction(() => fireEvent.changeText(field, text));
};

/** On iOS the segments are native views, so this sends the control's event. */
export const selectSegment = (label) => {
  const { props } = screen
    .UNSAFE_getAllByType(SegmentedControl)
    .findLast((control) => control.props.values.includes(label));
  return performAction(() =>
    props.onChange({
      nativeEvent: { selectedSegmentIndex: props.values.indexOf(label) },
    }),
  );
};

/** Jest runs no layout, so a view that measures itself needs this event. */
export const layOutElement = (element, size) =>
  performAction(() =>
    fireEvent(element, 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, ...size } },
    }),
  );
