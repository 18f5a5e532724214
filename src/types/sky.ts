export const SKY_MODES = ['camera', 'map', 'dial'] as const;

export type SkyMode = (typeof SKY_MODES)[number];

/** Without location access the platforms report no heading accuracy. */
export type CompassAccuracy = 'good' | 'poor' | 'unknown';

/** Across the long side of the camera's 4:3 image. */
export const CAMERA_FIELD_OF_VIEW_DEG = { min: 40, assumed: 67, max: 100 };

export const FOCAL_LENGTH_RANGE_MM = { min: 4, max: 1200 };

export interface LensSettings {
  isLensFrameShown: boolean;
  focalLengthMm: number;
  isPortrait: boolean;
  /** Null, or the id of a deleted profile, selects the default profile. */
  cameraProfileId: string | null;
}

export interface SkySettings extends LensSettings {
  mode: SkyMode;
  cameraFieldOfViewDeg: number;
}

export const DEFAULT_SKY_SETTINGS: SkySettings = {
  mode: 'camera',
  cameraFieldOfViewDeg: CAMERA_FIELD_OF_VIEW_DEG.assumed,
  isLensFrameShown: false,
  focalLengthMm: 24,
  isPortrait: false,
  cameraProfileId: null,
};
