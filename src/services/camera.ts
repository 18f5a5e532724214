export type CameraService = object;
