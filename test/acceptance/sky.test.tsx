import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { AMMERSEE, BALANCED_ROCK, LAKE_TEKAPO } from '../../dev/sample-places';
import {
  fillField,
  layOutElement,
  pressButton,
  pressElement,
  pressTab,
  renderApp,
  selectSegment,
  TABLET,
} from '../app';
import {
  dragSky,
  expectCrosshair,
  FACING_SUN,
  layOutSky,
  pinchMap,
  renderSky,
} from '../sky';

const pressSwitch = (name) =>
  pressElement(screen.getByRole('switch', { name }));

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

const expectDial = () =>
  expect(screen.getByLabelText(/^Compass dial/)).toBeOnTheScreen();

const expectCamera = async () => {
  await layOutSky();
  expect(screen.getByTestId('camera-image')).toBeOnTheScreen();
};

describe('states', () => {
  it('check 8: shows the dial with markers and "Grant camera" if the camera is denied', async () => {
    await renderSky({ scenario: { cameraPermission: 'denied' } });

    expectDial();
    expect(screen.getAllByTestId(/^(sun|moon|core)-marker$/)).toHaveLength(3);
    expect(
      screen.getByRole('button', { name: 'Grant camera' }),
    ).toBeOnTheScreen();
  });

  it('says why it needs the camera before asking', async () => {
    const { getScenario } = await renderSky({
      scenario: { cameraPermission: 'undetermined' },
    });
    expectText(/uses the camera to draw/);
    expect(getScenario().cameraPermission).toBe('undetermined');
  });

  it.each([
    ['Continue', 'undetermined'],
    ['Grant camera', 'denied'],
  ])('starts the camera after "%s"', async (label, cameraPermission) => {
    await renderSky({ scenario: { cameraPermission } });
    await pressButton(label);
    await expectCamera();
  });

  it('opens the system settings after a permanent denial', async () => {
    const { getScenario } = await renderSky({
      scenario: { cameraPermission: 'blocked' },
    });
    await pressButton('Grant camera');
    expect(getScenario().openSettingsCount).toBe(1);
  });

  it('starts the camera on return from granting it in the system settings', async () => {
    const { changeScenario } = await renderSky({
      scenario: { cameraPermission: 'blocked' },
    });
    await changeScenario({ isForeground: false });
    await changeScenario({ isForeground: true, cameraPermission: 'granted' });
    await expectCamera();
  });

  it('explains missing motion sensors beside the dial', async () => {
    await renderSky({ scenario: { hasMotionSensors: false } });
    expectText('Augmented view not supported on this device.');
    expectDial();
  });

  it('keeps the sky map usable without motion sensors', async () => {
    await renderSky({ scenario: { hasMotionSensors: false } });
    await selectSegment('Sky map');
    await layOutSky();
    expect(screen.getByTestId('core-marker')).toBeOnTheScreen();
  });

  it('falls back to the dial if the camera fails', async () => {
    await renderSky({ scenario: { isCameraWorking: false } });
    await layOutSky();
    expectText(/camera did not start/);
    expectDial();
  });

  it('retries a failed camera', async () => {
    const { changeScenario } = await renderSky({
      scenario: { isCameraWorking: false },
    });
    await changeScenario({ isCameraWorking: true });
    await pressButton('Try again');
    await expectCamera();
  });

  it('asks for a location if there is none', async () => {
    await renderSky({ places: [], scenario: { locationPermission: 'denied' } });
    expectText('Add a location to start planning.');
  });

  it('notes that the phone is one degree of latitude from the place', async () => {
    await renderSky({
      scenario: { gpsCoordinates: { lat: 39.73, lon: -109.59 } },
    });
    expectText('111 km away');
  });

  it('notes no distance at the place', async () => {
    await renderSky();
    expect(screen.queryByText(/away$/)).toBeNull();
  });

  it('remembers the mode after a restart', async () => {
    const { restartApp } = await renderSky();
    await selectSegment('Dial');
    await restartApp('/sky');
    await layOutSky();
    expectDial();
  });
});

describe('dial', () => {
  it('turns with the phone', async () => {
    await renderSky({
      sky: { mode: 'dial' },
      scenario: { phoneAzimuthDeg: 225 },
    });
    expectText('Facing 225° SW');
  });

  it('can keep north up', async () => {
    await renderSky({ sky: { mode: 'dial' } });
    await pressSwitch('Follow the phone');
    expectText('North is up');
  });

  it('lists the direction of each body', async () => {
    await renderSky({
      sky: { mode: 'dial' },
      places: [AMMERSEE],
      scenario: FACING_SUN,
    });
    expect(
      screen.getByLabelText('Moon, 246° WSW · 10.1° below'),
    ).toBeOnTheScreen();
  });
});

describe('sky map', () => {
  const renderMap = (options = {}) =>
    renderSky({
      sky: { mode: 'map' },
      places: [AMMERSEE],
      scenario: FACING_SUN,
      ...options,
    });

  it('opens facing the sun by day', async () => {
    await renderMap();
    expectCrosshair('84° E · 26.9° high');
  });

  it('looks higher when the sky is dragged down', async () => {
    await renderMap();
    // 10° at a focal length of 349 points.
    await dragSky('map-pan', 0, 61);
    expectCrosshair('84° E · 36.9° high');
  });

  it('turns to a body whose edge arrow is pressed', async () => {
    await renderMap();
    await pressButton('Turn to Moon');
    expectCrosshair('246° WSW · 10.1° below');
  });

  it('follows the phone on request', async () => {
    await renderMap({
      scenario: { phoneAzimuthDeg: 315, phoneAltitudeDeg: 40 },
    });
    await pressSwitch('Follow the phone');
    expectCrosshair('315° NW · 40.0° high');
  });

  it('sends the direction of the crosshair to the shot finder', async () => {
    await renderMap();
    const navigate = jest.spyOn(router, 'navigate').mockReturnValueOnce();

    await pressButton('Find a shot here');

    expect(navigate).toHaveBeenCalledWith({
      pathname: '/find-shot',
      params: { azimuthDeg: 84.1, altitudeDeg: 26.9 },
    });
  });

  it('shares the chosen time with Plan', async () => {
    await renderMap();
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'hourLater' },
    });
    await pressTab('Plan');
    expect(screen.getByLabelText('Change time, 09:17')).toBeOnTheScreen();
  });

  it('draws at most 150 SVG elements for a crowded sky', async () => {
    await renderMap({
      sky: { mode: 'map', isLensFrameShown: true, focalLengthMm: 8 },
      places: [LAKE_TEKAPO],
      // The moon and the core are up at the end of twilight.
      scenario: { frozenTime: '2027-10-05T07:45Z' },
    });
    await layOutSky(TABLET);

    const elements = screen
      .getByLabelText(/^Sky map\./)
      .findAll(({ type }) => /^RNSVG/.test(type));

    expect(elements.length).toBeGreaterThan(90);
    expect(elements.length).toBeLessThanOrEqual(150);
  });
});

describe('lens frame', () => {
  const APS_C = {
    id: 'aps-c',
    name: 'APS-C body',
    sensorWmm: 23.5,
    sensorHmm: 15.6,
    megapixels: 24,
    pixelPitchUm: 3.9,
    cropFactor: 1.53,
    isDefault: true,
  };

  const showLensFrame = async (profiles = []) => {
    await renderSky({
      sky: { mode: 'map' },
      stores: { cameraProfiles: { profiles } },
    });
    await pressSwitch('Lens frame');
  };
  const enterFocalLength = async (text) => {
    await pressButton('Change lens and camera');
    await fillField('Focal length', text);
    await pressButton('Show frame');
  };
  const getFrame = () => screen.getByTestId('lens-frame').props;

  it('assumes full frame without a profile, and says so', async () => {
    await showLensFrame();
    expectText('74° × 53° · Full frame assumed');
  });

  it('uses the default camera profile', async () => {
    await showLensFrame([APS_C]);
    expectText('52° × 36° · APS-C body');
  });

  it('turns to portrait', async () => {
    await showLensFrame();
    await pressSwitch('Portrait frame');
    expect(getFrame().width / getFrame().height).toBeCloseTo(24 / 36);
  });

  it('steps to the next common focal length', async () => {
    await showLensFrame();
    await pressButton('Wider lens');
    expectText('20 mm');
  });

  it('accepts a typed focal length with a decimal comma and a unit', async () => {
    await showLensFrame();
    await enterFocalLength('10,5mm');
    expectText('10.5 mm');
  });

  it('rejects a focal length of 0', async () => {
    await showLensFrame();
    await enterFocalLength('0');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter 4 to 1200 mm.');
  });

  it('shrinks with the sky when pinched', async () => {
    await showLensFrame();
    const initialWidth = getFrame().width;
    await pinchMap(0.5);
    expect(getFrame().width).toBeCloseTo(initialWidth / 2);
  });
});

describe('sky on Plan', () => {
  it('centres the core on a dark night', async () => {
    await renderApp({ places: [BALANCED_ROCK] });
    await layOutElement(screen.getByLabelText(/^Drawing of the sky\. Core/), {
      width: 358,
      height: 186,
    });
    expect(screen.getByTestId('core-marker').props.cx).toBeCloseTo(179);
  });
});
