import type { ComponentType } from 'react';

import type { PermissionService } from './permission';

export interface CameraPreviewProps {
  /** Called if the camera cannot start. */
  onError: () => void;
}

export interface CameraService extends PermissionService {
  /** Fills its parent with the back camera's image, cropped about its centre. It runs while mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}
