import { useState } from 'react';

import { locateDevice, requestGpsPermission } from '@/actions/gps';
import { type Services, useServices } from '@/services';
import type { DevicePosition } from '@/services/location';

import { useCancellableTask } from './useCancellableTask';

type GpsFailure = 'refused' | 'failed';

const readPosition = async (
  services: Services,
): Promise<DevicePosition | GpsFailure> => {
  if (!(await requestGpsPermission(services))) return 'refused';
  return (await locateDevice(services)) ?? 'failed';
};

export const useGpsRequest = (
  onPosition: (position: DevicePosition) => void,
) => {
  const services = useServices();
  const { isRunning, runTask, cancelTask } = useCancellableTask();
  const [failure, setFailure] = useState<GpsFailure | null>(null);

  return {
    isLocating: isRunning,
    failure,
    requestPosition: (): void => {
      setFailure(null);
      void runTask(readPosition(services), (result) =>
        typeof result === 'string' ? setFailure(result) : onPosition(result),
      );
    },
    cancelRequest: (): void => {
      setFailure(null);
      cancelTask();
    },
  };
};
