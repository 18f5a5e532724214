export const cameraProfiles = {} as const;
