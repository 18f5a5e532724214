import './console-guard';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { resetStores } from './zustand';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('zustand', () => ({
  ...jest.requireActual('zustand'),
  create: jest.requireActual('./zustand').createResettableStore,
}));

beforeEach(async () => {
  resetStores();
  await AsyncStorage.clear();
  jest.clearAllMocks();
});
