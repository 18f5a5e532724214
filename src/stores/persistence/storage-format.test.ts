import AsyncStorage from '@react-native-async-storage/async-storage';

import storedValues from '../../../test/fixtures/storage-v1.json';
import { calculatorInputsStore } from '../calculator-inputs.store';
import { cameraProfilesStore } from '../camera-profiles.store';
import { historyStore } from '../history.store';
import { locationStore } from '../location.store';
import { placesStore } from '../places.store';
import { settingsStore } from '../settings.store';
import { shotsStore } from '../shots.store';
import { skyStore } from '../sky.store';

describe('storage format 1', () => {
  it.each([
    ['duskarc.calculatorInputs', calculatorInputsStore],
    ['duskarc.cameraProfiles', cameraProfilesStore],
    ['duskarc.history', historyStore],
    ['duskarc.location', locationStore],
    ['duskarc.places', placesStore],
    ['duskarc.settings', settingsStore],
    ['duskarc.shots', shotsStore],
    ['duskarc.sky', skyStore],
  ])('loads all of %s', async (key, store) => {
    await AsyncStorage.setItem(key, JSON.stringify(storedValues[key]));

    await store.hydrate();

    expect(store.getData()).toMatchObject(storedValues[key].data);
  });
});
