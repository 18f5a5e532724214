import type { SensorSize } from '@/photography';

export interface CameraProfile extends SensorSize {
  id: string;
  name: string;
  megapixels: number | null;
  /** As entered, or else derived from `megapixels`. */
  pixelPitchUm: number;
  /** Derived from the sensor size. */
  cropFactor: number;
  /** True for exactly one of the saved profiles. */
  isDefault: boolean;
}

export const MAX_PROFILE_COUNT = 200;
export const MAX_PROFILE_NAME_LENGTH = 60;
