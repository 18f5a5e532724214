import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { DEFAULT_SKY_SETTINGS } from '@/types/sky';

import { AMMERSEE, BALANCED_ROCK } from '../dev/sample-places';
import { advanceTime, layOutElement, pressElement, renderApp } from './app';

export const VIEWPORT = { width: 390, height: 650 };

/** The first row of fixtures/ephemeris.json, plus 0.033° of refraction. */
export const FACING_SUN = {
  frozenTime: '2027-06-21T06:17Z',
  gpsCoordinates: { lat: AMMERSEE.lat, lon: AMMERSEE.lon },
  phoneAzimuthDeg: 84.096,
  phoneAltitudeDeg: 26.943,
};

/** Sends the layout events that the current mode needs before it draws. */
export const layOutSky = async (viewport = VIEWPORT) => {
  for (const view of screen.queryAllByTestId(/^sky-(viewport|clear-area)$/)) {
    await layOutElement(view, viewport);
  }
  const dial = screen.queryByLabelText(/^Compass dial/);
  if (dial) await layOutElement(dial, viewport);
};

/** Opens Sky with camera access. `sky` overrides the saved sky settings. */
export const renderSky = async ({
  sky = {},
  scenario = {},
  stores = {},
  ...options
} = {}) => {
  const app = await renderApp({
    path: '/sky',
    places: [BALANCED_ROCK],
    scenario: { cameraPermission: 'granted', ...scenario },
    stores: { sky: { ...DEFAULT_SKY_SETTINGS, ...sky }, ...stores },
    ...options,
  });
  await layOutSky();
  return app;
};

/** Returns the distance in points from the crosshair to the sun's marker. */
export const getSunDistance = () => {
  const { cx, cy } = screen.getByTestId('sun-marker').props;
  return Math.hypot(cx - VIEWPORT.width / 2, cy - VIEWPORT.height / 2);
};

export const expectCrosshair = (readout) =>
  expect(
    screen.getByRole('button', { name: 'Find a shot here' }),
  ).toHaveTextContent(readout, { exact: false });

const performGesture = async (testId, start, end) => {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      end,
      { state: State.END, ...end },
    ]),
  );
  await advanceTime();
};

export const dragSky = (
  testId,
  translationX,
  translationY,
  numberOfPointers = 1,
) =>
  performGesture(
    testId,
    { translationX: 0, translationY: 0, numberOfPointers },
    { translationX, translationY, numberOfPointers },
  );

export const pinchMap = (scale) =>
  performGesture('map-pinch', { scale: 1 }, { scale });

export const pressSwitch = (name) =>
  pressElement(screen.getByRole('switch', { name }));

export const expectText = (text) =>
  expect(screen.getByText(text)).toBeOnTheScreen();
