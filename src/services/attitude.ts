import type { MotionSample } from '@/helpers/sky/attitude';

/** Each `watch` function returns the function that stops its sensor. */
export interface AttitudeService {
  isAvailable: () => Promise<boolean>;
  watchMotion: (onSample: (sample: MotionSample) => void) => () => void;
  /** Never calls `onChange` without location access. */
  watchHeadingAccuracy: (onChange: (isAccurate: boolean) => void) => () => void;
}

export const MOTION_SAMPLE_INTERVAL_MS = 33;
