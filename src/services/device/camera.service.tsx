import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraService } from '../camera';
import { toPermissionState } from './permission-state';

// Setting `ratio` would make Android fit the image instead of cropping it.
const Preview = ({ onError }: CameraPreviewProps) => (
  <CameraView
    facing="back"
    onMountError={onError}
    style={StyleSheet.absoluteFill}
  />
);

export const createCameraService = (): CameraService => ({
  getPermission: async () =>
    toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Camera.requestCameraPermissionsAsync()),
  Preview,
});
