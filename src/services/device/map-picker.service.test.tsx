import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import NativeMapView from 'react-native-maps';

import { createMapPicker } from './map-picker.service';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: () => null,
}));

const renderMap = (props) => {
  const { MapView } = createMapPicker();
  render(<MapView marker={null} initialCenter={null} {...props} />);
  return screen.UNSAFE_getByType(NativeMapView);
};

describe('hasApiKey', () => {
  it.each([true, false])(
    'returns %s if that is the value for this platform',
    (hasKey) => {
      Constants.expoConfig.extra = {
        hasMapsKey: { ios: !hasKey, android: !hasKey, [Platform.OS]: hasKey },
      };
      expect(createMapPicker().hasApiKey()).toBe(hasKey);
    },
  );
});

describe('MapView', () => {
  it.each(['press', 'poiClick'])(
    'picks the coordinates of a %s event',
    (eventName) => {
      const onPick = jest.fn();
      fireEvent(renderMap({ onPick }), eventName, {
        nativeEvent: { coordinate: { latitude: 48, longitude: 11 } },
      });
      expect(onPick).toHaveBeenCalledWith({ lat: 48, lon: 11 });
    },
  );

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'on a move with isGesture=%s calls onLoad %d times',
    (isGesture, expected) => {
      const onLoad = jest.fn();
      fireEvent(renderMap({ onLoad }), 'regionChangeStart', {}, { isGesture });
      expect(onLoad).toHaveBeenCalledTimes(expected);
    },
  );
});
