import { fireEvent, screen } from '@testing-library/react-native';

import { AMMERSEE, BALANCED_ROCK, LAKE_TEKAPO } from '../../dev/sample-places';
import {
  fillField,
  layOutElement,
  pressButton,
  pressTab,
  renderApp,
  TABLET,
} from '../app';
import {
  dragSky,
  expectCrosshair,
  expectText,
  FACING_SUN,
  layOutSky,
  pinchMap,
  pressSwitch,
  renderSky,
} from '../sky';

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
    // 10° at a focal length of 348.5 points.
    await dragSky('map-pan', 0, 60.8);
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

  it.each([
    ['stops following the phone after a drag', 1, false],
    ['keeps following the phone during a pinch', 2, true],
  ])('%s', async (_, pointerCount, checked) => {
    await renderMap();
    await pressSwitch('Follow the phone');

    await dragSky('map-pan', 12, 0, pointerCount);

    expect(
      screen.getByRole('switch', { name: 'Follow the phone', checked }),
    ).toBeOnTheScreen();
  });

  it('sends the direction of the crosshair to the shot finder', async () => {
    await renderMap();

    await pressButton('Find a shot here');

    expect(screen.getByLabelText('Azimuth')).toHaveDisplayValue('84.1');
    expect(screen.getByLabelText('Altitude')).toHaveDisplayValue('26.9');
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

  it('draws every gradient in the reduced background', async () => {
    const countGradients = (element) =>
      element.findAll(({ type }) => /^RNSVG.*Gradient$/.test(type)).length;
    await renderMap();

    expect(countGradients(screen.getByTestId('sky-background'))).toBe(
      countGradients(screen.getByLabelText(/^Sky map\./)),
    );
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

  it('uses the camera profile that the user picks', async () => {
    const compact = {
      ...APS_C,
      id: 'compact',
      name: 'Compact',
      sensorWmm: 13.2,
      sensorHmm: 8.8,
      isDefault: false,
    };
    await showLensFrame([APS_C, compact]);

    await pressButton('Change lens and camera');
    await pressButton('Compact');
    await pressButton('Show frame');

    expectText('31° × 21° · Compact');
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
