import { useEffect, useState } from 'react';

import { useServices } from '@/services';
import type { PermissionState } from '@/services/permission';

export type CameraProblem = 'unsupported' | 'denied' | 'failed';

type CameraStatus = 'loading' | 'undetermined' | 'ready' | CameraProblem;

/** Says whether the camera view can run. `hasSensors` is null while unknown. */
export const useCameraAccess = (
  isActive: boolean,
  hasSensors: boolean | null,
) => {
  const { camera, system } = useServices();
  const [permission, setPermission] = useState<PermissionState | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  // The user can change the permission in the system settings.
  useEffect(() => {
    if (isActive) void camera.getPermission().then(setPermission);
  }, [camera, isActive]);

  const getStatus = (): CameraStatus => {
    if (hasSensors === null || permission === null) return 'loading';
    if (!hasSensors) return 'unsupported';
    if (permission === 'undetermined') return 'undetermined';
    if (permission !== 'granted') return 'denied';
    return hasFailed ? 'failed' : 'ready';
  };

  const requestAccess = async () => {
    const answer = await camera.requestPermission();
    setPermission(answer);
    if (permission === 'blocked' && answer === 'blocked') system.openSettings();
  };

  return {
    status: getStatus(),
    requestAccess,
    reportFailure: () => setHasFailed(true),
    clearFailure: () => setHasFailed(false),
  };
};
