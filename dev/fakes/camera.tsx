import { useEffect, useSyncExternalStore } from 'react';

import { useClockMinute } from '@/hooks/useClockMinute';
import type { CameraPreviewProps, CameraService } from '@/services/camera';
import type { PermissionState } from '@/services/permission';

import type { PhoneScenario } from './attitude';
import { createFakeClock } from './clock';
import type { ScenarioStore } from './scenario-store';
import { SimulatedCameraImage } from './SimulatedCameraImage';

export interface CameraScenario {
  /** A request turns any value but `blocked` into `granted`. */
  cameraPermission: PermissionState;
  isCameraWorking: boolean;
}

export const DEFAULT_CAMERA_SCENARIO: CameraScenario = {
  cameraPermission: 'undetermined',
  isCameraWorking: true,
};

export const createFakeCamera = (
  scenario: ScenarioStore<CameraScenario & PhoneScenario>,
): CameraService => {
  const clock = createFakeClock(scenario);
  const getPermission = async () => scenario.getState().cameraPermission;

  const Preview = ({ onError }: CameraPreviewProps) => {
    const state = useSyncExternalStore(scenario.subscribe, scenario.getState);
    const nowMs = useClockMinute(clock);
    useEffect(() => {
      if (!state.isCameraWorking) onError();
    }, [state.isCameraWorking, onError]);
    return <SimulatedCameraImage phone={state} nowMs={nowMs} />;
  };

  return {
    getPermission,
    requestPermission: () => {
      if (scenario.getState().cameraPermission !== 'blocked') {
        scenario.setState({ cameraPermission: 'granted' });
      }
      return getPermission();
    },
    Preview,
  };
};
