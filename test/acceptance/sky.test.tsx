import { screen } from '@testing-library/react-native';

import { AMMERSEE } from '../../dev/sample-places';
import { pressButton, selectSegment } from '../app';
import {
  expectText,
  FACING_SUN,
  layOutSky,
  pressSwitch,
  renderSky,
} from '../sky';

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

  it('renews the position of the phone after 5 minutes', async () => {
    const { changeScenario } = await renderSky();

    await changeScenario({
      frozenTime: '2027-05-12T09:05Z',
      gpsCoordinates: { lat: 39.73, lon: -109.59 },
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
