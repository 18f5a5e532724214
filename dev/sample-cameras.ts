import type { CameraProfile } from '@/types/camera-profile';

export const FUJIFILM_X_T5: CameraProfile = {
  id: 'fujifilm-x-t5',
  name: 'Fujifilm X-T5',
  sensorWmm: 23.5,
  sensorHmm: 15.6,
  megapixels: 40,
  pixelPitchUm: 3.03,
  cropFactor: 1.534,
  isDefault: true,
};

export const NIKON_Z6: CameraProfile = {
  id: 'nikon-z6',
  name: 'Nikon Z6',
  sensorWmm: 35.9,
  sensorHmm: 23.9,
  megapixels: 24.5,
  pixelPitchUm: 5.92,
  cropFactor: 1.003,
  isDefault: false,
};

const LONG_NAME_CAMERA: CameraProfile = {
  id: 'long-name',
  name: 'OM System OM-1 Mark II, astro-modified, on the star tracker',
  sensorWmm: 17.3,
  sensorHmm: 13,
  megapixels: null,
  pixelPitchUm: 3.36,
  cropFactor: 2,
  isDefault: false,
};

export const SAMPLE_CAMERAS = [FUJIFILM_X_T5, NIKON_Z6, LONG_NAME_CAMERA];
