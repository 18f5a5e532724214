import { watchHeadingAsync } from 'expo-location';
import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';
import { DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSample } from '@/helpers/sky/attitude';

import { type AttitudeService, MOTION_SAMPLE_INTERVAL_MS } from '../attitude';

/** The best of the levels 0 to 3. On iOS it means within 20°. */
const HIGH_ACCURACY_LEVEL = 3;

/** Closer to upright than this, Android's alpha and gamma are rounding noise. */
const MIN_ANDROID_BETA_COSINE = 1e-3;

const IOS_SCREEN_ROTATIONS_DEG = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: -90,
};

const watchAndroidMotion: AttitudeService['watchMotion'] = (onSample) => {
  const motion = DeviceMotion.addListener(({ rotation, orientation }) => {
    // `rotation` is missing until the rotation vector sensor first reports.
    if (!rotation || Math.cos(rotation.beta) <= MIN_ANDROID_BETA_COSINE) return;
    onSample({ rotation, northEdge: 'top', screenRotationDeg: orientation });
  });
  return () => motion.remove();
};

/** On iOS a sample's own `orientation` follows the device even if the UI is locked. */
const watchIosMotion: AttitudeService['watchMotion'] = (onSample) => {
  let screenRotationDeg = 0;
  const setOrientation = (orientation: Orientation) => {
    screenRotationDeg = IOS_SCREEN_ROTATIONS_DEG[orientation];
  };
  void getOrientationAsync().then(setOrientation);
  const screen = addOrientationChangeListener(({ orientationInfo }) =>
    setOrientation(orientationInfo.orientation),
  );
  const motion = DeviceMotion.addListener(({ rotation }) => {
    if (rotation) onSample({ rotation, northEdge: 'right', screenRotationDeg });
  });
  return () => {
    motion.remove();
    screen.remove();
  };
};

/**
 * Delivers at most one sample a frame. expo-sensors queues every sample, so a
 * render that outlasts the sample interval would otherwise lag without bound.
 */
const watchLatestMotion: AttitudeService['watchMotion'] = (onSample) => {
  const watchPlatformMotion =
    Platform.OS === 'ios' ? watchIosMotion : watchAndroidMotion;
  let pendingSample: MotionSample | null = null;

  const deliverSample = () => {
    if (pendingSample) onSample(pendingSample);
    pendingSample = null;
  };
  const stopMotion = watchPlatformMotion((sample) => {
    if (!pendingSample) requestAnimationFrame(deliverSample);
    pendingSample = sample;
  });
  return () => {
    stopMotion();
    pendingSample = null;
  };
};

export const createAttitudeService = (): AttitudeService => ({
  // Without a magnetometer, iOS measures yaw from an arbitrary direction.
  isAvailable: async () =>
    (await DeviceMotion.isAvailableAsync()) && Magnetometer.isAvailableAsync(),

  watchMotion: (onSample) => {
    DeviceMotion.setUpdateInterval(MOTION_SAMPLE_INTERVAL_MS);
    return watchLatestMotion(onSample);
  },

  // The heading itself is unused: Android reverses it above the horizon.
  watchHeadingAccuracy: (onChange) => {
    const pendingSubscription = watchHeadingAsync(({ accuracy }) =>
      onChange(accuracy >= HIGH_ACCURACY_LEVEL),
    )
      // iOS rejects without location access, which leaves the accuracy unknown.
      .catch(() => null);
    return () =>
      void pendingSubscription.then((subscription) => subscription?.remove());
  },
});
