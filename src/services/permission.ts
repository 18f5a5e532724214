/** After `denied` the app can ask again; after `blocked` only system settings help. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
}
