import * as z from 'zod/mini';

import type { CameraProfile } from '@/types/camera-profile';

import { createPersistedStore } from './persistence/create-persisted-store';

const positiveNumberSchema = z.number().check(z.positive());

const profileSchema = z.object({
  id: z.string(),
  name: z.string().check(z.minLength(1)),
  sensorWmm: positiveNumberSchema,
  sensorHmm: positiveNumberSchema,
  megapixels: z.nullable(positiveNumberSchema),
  pixelPitchUm: positiveNumberSchema,
  cropFactor: positiveNumberSchema,
  isDefault: z.boolean(),
});

/** `profiles` is sorted by name. */
export const cameraProfilesStore = createPersistedStore<{
  profiles: CameraProfile[];
}>('cameraProfiles', {
  version: 1,
  schemas: { profiles: z.array(profileSchema) },
  initialData: { profiles: [] },
});

/** Keeps the first default, or else makes the first profile the default. */
const normalizeProfiles = (profiles: CameraProfile[]): CameraProfile[] => {
  const defaultProfile =
    profiles.find(({ isDefault }) => isDefault) ?? profiles[0];
  return profiles
    .map((profile) => ({ ...profile, isDefault: profile === defaultProfile }))
    .sort((first, second) => first.name.localeCompare(second.name));
};

/** Inserts `profile`, or replaces the one with its id. */
export const upsertProfile = (profile: CameraProfile) =>
  cameraProfilesStore.mutateData(({ profiles }) => ({
    profiles: normalizeProfiles([
      profile,
      ...profiles.filter(({ id }) => id !== profile.id),
    ]),
  }));

export const removeProfile = (profileId: string) =>
  cameraProfilesStore.mutateData(({ profiles }) => ({
    profiles: normalizeProfiles(profiles.filter(({ id }) => id !== profileId)),
  }));
