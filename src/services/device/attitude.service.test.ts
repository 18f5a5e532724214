import { watchHeadingAsync } from 'expo-location';
import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';
import { DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { computeAttitude } from '@/helpers/sky/attitude';

import fixture from '../../../test/fixtures/attitude.json';
import { createAttitudeService } from './attitude.service';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  addOrientationChangeListener: jest.fn(),
  getOrientationAsync: jest.fn(),
}));
jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    addListener: jest.fn(),
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
  },
  Magnetometer: { isAvailableAsync: jest.fn() },
}));

const UI_ORIENTATIONS = {
  0: Orientation.PORTRAIT_UP,
  90: Orientation.LANDSCAPE_RIGHT,
  '-90': Orientation.LANDSCAPE_LEFT,
};
const FLAT = { alpha: 0, beta: 0, gamma: 0 };

const isIos = Platform.OS === 'ios';
const service = createAttitudeService();

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const waitForFrame = () => new Promise(requestAnimationFrame);

const startMotion = async (uiOrientation = Orientation.PORTRAIT_UP) => {
  const remove = jest.fn();
  const onSample = jest.fn();
  DeviceMotion.addListener.mockReturnValue({ remove });
  addOrientationChangeListener.mockReturnValue({ remove });
  getOrientationAsync.mockResolvedValue(uiOrientation);

  const stopMotion = service.watchMotion(onSample);
  await flushPromises();
  return {
    onSample,
    remove,
    stopMotion,
    emitMotion: (measurement) => {
      DeviceMotion.addListener.mock.lastCall[0](measurement);
      return waitForFrame();
    },
  };
};

describe('watchMotion', () => {
  it.each(
    fixture[Platform.OS].filter(({ isGimbalLock }) => isIos || !isGimbalLock),
  )(
    'delivers the reference attitude for $name',
    async ({
      rotation,
      orientation,
      screenRotationDeg,
      declinationDeg,
      expected,
    }) => {
      const { onSample, emitMotion } = await startMotion(
        UI_ORIENTATIONS[screenRotationDeg],
      );

      await emitMotion({ rotation, orientation });

      const { forward, up } = computeAttitude(
        onSample.mock.lastCall[0],
        declinationDeg,
      );
      expect([forward, up].flatMap(Object.values)).toEqual(
        [...expected.forward, ...expected.up].map((component) =>
          expect.closeTo(component, 6),
        ),
      );
    },
  );

  it('drops a sample without a rotation', async () => {
    const { onSample, emitMotion } = await startMotion();
    await emitMotion({ orientation: 0 });
    expect(onSample).not.toHaveBeenCalled();
  });

  it('drops a sample in gimbal lock only on Android', async () => {
    const { onSample, emitMotion } = await startMotion();
    await emitMotion({
      rotation: { ...FLAT, beta: Math.PI / 2 },
      orientation: 0,
    });
    expect(onSample).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });

  it('follows the rotation of the UI on iOS and that of the sample on Android', async () => {
    const { onSample, emitMotion } = await startMotion();

    addOrientationChangeListener.mock.lastCall?.[0]({
      orientationInfo: { orientation: Orientation.PORTRAIT_DOWN },
    });
    await emitMotion({ rotation: FLAT, orientation: 90 });

    expect(onSample.mock.lastCall[0].screenRotationDeg).toBe(isIos ? 180 : 90);
  });

  it('delivers only the latest of the samples within one frame', async () => {
    const { onSample, emitMotion } = await startMotion();

    await Promise.all(
      [1, 2, 3].map((alpha) =>
        emitMotion({ rotation: { ...FLAT, alpha }, orientation: 0 }),
      ),
    );

    expect(onSample.mock.calls).toMatchObject([[{ rotation: { alpha: 3 } }]]);
  });

  it('discards a pending sample when stopped', async () => {
    const { onSample, emitMotion, stopMotion } = await startMotion();
    const pendingFrame = emitMotion({ rotation: FLAT, orientation: 0 });

    stopMotion();
    await pendingFrame;

    expect(onSample).not.toHaveBeenCalled();
  });

  it('requests 30 samples a second', async () => {
    await startMotion();
    expect(DeviceMotion.setUpdateInterval).toHaveBeenCalledWith(33);
  });

  it('removes every listener when stopped', async () => {
    const { remove, stopMotion } = await startMotion();
    stopMotion();
    expect(remove).toHaveBeenCalledTimes(isIos ? 2 : 1);
  });
});

describe('isAvailable', () => {
  it.each([
    [true, true, true],
    [false, true, false],
    [false, false, true],
  ])(
    'is %s with motion %s and magnetometer %s',
    async (expected, hasMotion, hasMagnetometer) => {
      DeviceMotion.isAvailableAsync.mockResolvedValue(hasMotion);
      Magnetometer.isAvailableAsync.mockResolvedValue(hasMagnetometer);
      expect(await service.isAvailable()).toBe(expected);
    },
  );
});

describe('watchHeadingAccuracy', () => {
  it.each([
    [3, true],
    [2, false],
    [0, false],
  ])('reports level %d as accurate: %s', (accuracy, expected) => {
    const onChange = jest.fn();
    watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
    service.watchHeadingAccuracy(onChange);

    watchHeadingAsync.mock.lastCall[0]({ accuracy });

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  it('removes a subscription that starts after it was stopped', async () => {
    const remove = jest.fn();
    watchHeadingAsync.mockResolvedValue({ remove });

    const stopWatching = service.watchHeadingAccuracy(jest.fn());
    stopWatching();
    await flushPromises();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
