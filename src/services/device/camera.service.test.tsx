import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { createCameraService } from './camera.service';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

const { Preview, requestPermission } = createCameraService();

describe('camera service', () => {
  it('reports a denial that cannot be asked again as blocked', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({
      granted: false,
      status: 'denied',
      canAskAgain: false,
    });
    expect(await requestPermission()).toBe('blocked');
  });

  it('reports a camera that fails to mount', () => {
    const onError = jest.fn();
    render(<Preview onError={onError} />);

    CameraView.mock.lastCall[0].onMountError({ message: 'Camera in use' });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('sets no ratio, so that the image is cropped to fill the view', () => {
    render(<Preview onError={jest.fn()} />);
    expect(CameraView.mock.lastCall[0]).not.toHaveProperty('ratio');
  });
});
