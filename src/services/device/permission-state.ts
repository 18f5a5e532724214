import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../permission';

export const toPermissionState = ({
  granted,
  status,
  canAskAgain,
}: PermissionResponse): PermissionState => {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
};
