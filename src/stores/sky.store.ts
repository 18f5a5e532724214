import * as z from 'zod/mini';

import {
  CAMERA_FIELD_OF_VIEW_DEG,
  DEFAULT_SKY_SETTINGS,
  FOCAL_LENGTH_RANGE_MM,
  type LensSettings,
  SKY_MODES,
  type SkyMode,
  type SkySettings,
} from '@/types/sky';

import { createPersistedStore } from './persistence/create-persisted-store';

const createRangeSchema = ({ min, max }: { min: number; max: number }) =>
  z.number().check(z.gte(min), z.lte(max));

export const skyStore = createPersistedStore<SkySettings>('sky', {
  version: 1,
  schemas: {
    mode: z.enum(SKY_MODES),
    cameraFieldOfViewDeg: createRangeSchema(CAMERA_FIELD_OF_VIEW_DEG),
    isLensFrameShown: z.boolean(),
    focalLengthMm: createRangeSchema(FOCAL_LENGTH_RANGE_MM),
    isPortrait: z.boolean(),
    cameraProfileId: z.nullable(z.string()),
  },
  initialData: DEFAULT_SKY_SETTINGS,
});

export const setSkyMode = (mode: SkyMode) =>
  skyStore.mutateData(() => ({ mode }));

export const setCameraFieldOfView = (cameraFieldOfViewDeg: number) =>
  skyStore.mutateData(() => ({ cameraFieldOfViewDeg }));

export const updateLensSettings = (changes: Partial<LensSettings>) =>
  skyStore.mutateData(() => changes);
