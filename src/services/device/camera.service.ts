import type { CameraService } from '../camera';

export const createCameraService = (): CameraService => ({});
