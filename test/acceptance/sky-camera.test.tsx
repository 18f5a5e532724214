import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import * as ephemeris from '@/astronomy/ephemeris';
import { SkyStage } from '@/components/sky/SkyStage';
import { toRadians } from '@/helpers/math';

import { AMMERSEE } from '../../dev/sample-places';
import { advanceTime, pressButton, pressElement, pressTab } from '../app';
import {
  dragSky,
  expectCrosshair,
  FACING_SUN,
  getSunDistance,
  renderSky,
} from '../sky';

const renderSunView = (scenario = {}, options = {}) =>
  renderSky({
    places: [AMMERSEE],
    scenario: { ...FACING_SUN, ...scenario },
    ...options,
  });

/** Replaces the simulated sensors with ones that the test drives. */
const renderWithManualSensors = async (scenario = {}) => {
  const stopMotion = jest.fn();
  const stopHeading = jest.fn();
  const attitude = {
    isAvailable: async () => true,
    watchMotion: jest.fn(() => stopMotion),
    watchHeadingAccuracy: jest.fn(() => stopHeading),
  };
  const app = await renderSky({ scenario, services: { attitude } });
  stopMotion.mockClear();
  stopHeading.mockClear();

  const faceMagneticAzimuth = (azimuthDeg) =>
    act(() =>
      attitude.watchMotion.mock.lastCall[0]({
        rotation: {
          alpha: toRadians(-azimuthDeg),
          beta: toRadians(110),
          gamma: 0,
        },
        northEdge: 'top',
        screenRotationDeg: 0,
      }),
    );
  return { ...app, stopMotion, stopHeading, faceMagneticAzimuth };
};

describe('camera view', () => {
  it('centres the sun within 1 point when aimed at it where declination is 4° east', async () => {
    await renderSunView();
    expect(getSunDistance()).toBeLessThan(1);
  });

  it('applies the declination where the phone is, not that of the active place', async () => {
    const { faceMagneticAzimuth } = await renderWithManualSensors(FACING_SUN);
    faceMagneticAzimuth(90);
    expectCrosshair('94° E');
  });

  it('points an arrow at each body that is out of view', async () => {
    await renderSunView();
    const arrows = screen.getAllByLabelText(/is out of view$/);
    expect(arrows.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Moon is out of view',
      'Core is out of view',
    ]);
  });

  it('scales the overlay to an adjusted field of view', async () => {
    await renderSunView(
      { phoneAltitudeDeg: FACING_SUN.phoneAltitudeDeg - 20 },
      { sky: { cameraFieldOfViewDeg: 89 } },
    );

    await pressElement(
      screen.getByRole('switch', { name: 'Adjust field of view' }),
    );
    await pressButton('Wider');

    // 325 · tan(20°) / tan(45°)
    expect(getSunDistance()).toBeCloseTo(118.3, 0);
  });
});

describe('sensor sample', () => {
  it('runs no ephemeris', async () => {
    const { faceMagneticAzimuth } = await renderWithManualSensors();
    const computeVector = jest.spyOn(ephemeris, 'computeGeocentricVector');

    faceMagneticAzimuth(160);
    expect(computeVector).not.toHaveBeenCalled();

    await pressButton('Next day');
    expect(computeVector).toHaveBeenCalled();
  });

  it('renders the overlay but not the screen around it', async () => {
    const { faceMagneticAzimuth } = await renderWithManualSensors();
    const stageProps = screen.UNSAFE_getByType(SkyStage).props;

    faceMagneticAzimuth(160);

    expect(screen.getByTestId('core-marker')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(SkyStage).props).toBe(stageProps);
  });

  it('writes nothing to storage', async () => {
    const { faceMagneticAzimuth } = await renderWithManualSensors();
    AsyncStorage.setItem.mockClear();
    faceMagneticAzimuth(160);
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });
});

describe.each([
  ['the tab', () => pressTab('Plan')],
  ['the app', (app) => app.changeScenario({ isForeground: false })],
])('leaving %s', (_, leaveSky) => {
  it('stops the camera and the sensors', async () => {
    const app = await renderWithManualSensors();

    await leaveSky(app);

    expect(
      screen.queryByTestId('camera-image', { includeHiddenElements: true }),
    ).toBeNull();
    expect(app.stopMotion).toHaveBeenCalledTimes(1);
    expect(app.stopHeading).toHaveBeenCalledTimes(1);
  });
});

describe('calibration hint', () => {
  const queryHint = () => screen.queryByText(/figure of eight/);

  it('appears while poor accuracy persists', async () => {
    await renderSky({ scenario: { isHeadingAccurate: false } });
    await advanceTime(2000);
    expect(queryHint()).toBeOnTheScreen();
  });

  it('does not appear for a brief drop', async () => {
    const { changeScenario } = await renderSky();
    await changeScenario({ isHeadingAccurate: false });
    expect(queryHint()).toBeNull();
  });

  it('disappears once the accuracy is good', async () => {
    const { changeScenario } = await renderSky({
      scenario: { isHeadingAccurate: false },
    });
    await advanceTime(2000);
    await changeScenario({ isHeadingAccurate: true });
    expect(queryHint()).toBeNull();
  });

  it('gives way to "unchecked" without location access', async () => {
    await renderSky({ scenario: { locationPermission: 'denied' } });
    expect(screen.getByText('Compass unchecked')).toBeOnTheScreen();
  });
});

describe('alignment', () => {
  // Sirius transits at Balanced Rock, and the compass reads 12° too high.
  const FACING_SIRIUS = {
    frozenTime: '2027-01-09T06:50Z',
    phoneAzimuthDeg: 179.92,
    phoneAltitudeDeg: 34.55,
    compassErrorDeg: 12,
  };

  const startAlignment = () => pressButton('Align the compass');

  const alignOnStar = async () => {
    await startAlignment();
    await pressButton('Align');
  };

  it('suggests the brightest star on a moonless night', async () => {
    await renderSky({ scenario: FACING_SIRIUS });
    await startAlignment();
    expect(screen.getByText('Put the crosshair on Sirius')).toBeOnTheScreen();
  });

  it('offers another star', async () => {
    await renderSky({ scenario: FACING_SIRIUS });
    await startAlignment();
    await pressButton('Use Capella');
    expect(screen.getByText('Put the crosshair on Capella')).toBeOnTheScreen();
  });

  it('corrects every direction with one sighting', async () => {
    const { changeScenario } = await renderSky({ scenario: FACING_SIRIUS });
    await alignOnStar();
    await changeScenario({ phoneAzimuthDeg: 270 });
    expectCrosshair('270° W');
  });

  it('uses the sky here and now, whatever place and time are planned', async () => {
    await renderSky({ places: [AMMERSEE], scenario: FACING_SIRIUS });
    await pressButton('Next day');
    await alignOnStar();
    expectCrosshair('180° S');
  });

  it('shows the offset', async () => {
    await renderSky({ scenario: FACING_SIRIUS });
    await alignOnStar();
    expect(screen.getByText('Offset −12.0°, 0.0°')).toBeOnTheScreen();
  });

  it('resets the offset', async () => {
    await renderSky({ scenario: FACING_SIRIUS });
    await alignOnStar();
    await pressButton('Reset alignment');
    expectCrosshair('192° SSW');
  });

  it('rejects a sighting at the wrong altitude', async () => {
    await renderSky({ scenario: { ...FACING_SIRIUS, phoneAltitudeDeg: 60 } });
    await alignOnStar();
    expect(screen.getByText(/too high or too low/)).toBeOnTheScreen();
  });

  it('names the place that it assumes without a GPS position', async () => {
    await renderSky({ scenario: { locationPermission: 'denied' } });
    await startAlignment();
    expect(screen.getByText(/works only at Balanced Rock/)).toBeOnTheScreen();
  });

  it('says so if nothing is visible yet after sunset', async () => {
    await renderSky({ scenario: { frozenTime: '2027-05-28T02:50Z' } });
    await startAlignment();
    expect(screen.getByText('Nothing to align on right now')).toBeOnTheScreen();
  });

  it('warns against looking at the sun by day', async () => {
    await renderSunView();
    await startAlignment();
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Never look at the sun/,
    );
  });

  it('lets the overlay be dragged onto the sun by day', async () => {
    await renderSunView({ compassErrorDeg: 3 });
    await startAlignment();

    // 3° · cos(26.9°) at a focal length of 491 points.
    await dragSky('overlay-drag', 23, 0);
    await pressButton('Done');

    expect(getSunDistance()).toBeLessThan(1);
  });

  it('discards a drag on cancel', async () => {
    await renderSunView();
    await startAlignment();

    await dragSky('overlay-drag', 80, 0);
    await pressButton('Cancel');

    expect(getSunDistance()).toBeLessThan(1);
  });

  it("cancels on Android's back button", async () => {
    await renderSunView();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await startAlignment();
    platform.restore();

    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => handleBackPress());

    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });
});
