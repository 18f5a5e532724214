import AsyncStorage from '@react-native-async-storage/async-storage';

import { AMMERSEE, SVALBARD } from '../../../dev/sample-places';
import { insertPlace, placesStore } from '../places.store';
import { useStorageProblemsStore } from '../storage-problems.store';

const KEY = 'duskarc.places';
const TRUNCATED_TEXT = '{"version":1,"data":{"places":[{"na';

const encodePlaces = (places, version = 1) =>
  JSON.stringify({ version, data: { places } });
const readSavedPlaces = async () =>
  JSON.parse(await AsyncStorage.getItem(KEY)).data.places;
const getProblem = () => useStorageProblemsStore.getState().problems[0];
const failNextCall = (method) =>
  AsyncStorage[method].mockRejectedValueOnce(new Error('I/O error'));

beforeEach(() => AsyncStorage.setItem(KEY, encodePlaces([AMMERSEE])));

describe('a mutation before hydration', () => {
  it('is added to the stored data', async () => {
    await insertPlace(SVALBARD);
    expect(await readSavedPlaces()).toEqual([AMMERSEE, SVALBARD]);
  });

  it('is written once', async () => {
    AsyncStorage.setItem.mockClear();
    await insertPlace(SVALBARD);
    expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
  });

  it('resolves to true once it is saved', async () => {
    expect(await insertPlace(SVALBARD)).toBe(true);
  });

  it('is applied once if the read is already in progress', async () => {
    await Promise.all([
      placesStore.hydrate(),
      insertPlace(SVALBARD),
      placesStore.hydrate(),
    ]);
    expect(placesStore.getData().places).toEqual([AMMERSEE, SVALBARD]);
  });
});

describe('a failed read', () => {
  beforeEach(() => {
    failNextCall('getItem');
    return insertPlace(SVALBARD);
  });

  it('is reported', () => {
    expect(getProblem()).toMatchObject({
      storeName: 'places',
      kind: 'readFailed',
    });
  });

  it('leaves the stored value unchanged', async () => {
    expect(await readSavedPlaces()).toEqual([AMMERSEE]);
  });

  it('saves the stored and the new data after a retry', async () => {
    await getProblem().retry();
    expect(await readSavedPlaces()).toEqual([AMMERSEE, SVALBARD]);
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    await placesStore.hydrate();
    failNextCall('setItem');
  });

  it('resolves the mutation to false', async () => {
    expect(await insertPlace(SVALBARD)).toBe(false);
  });

  it('is reported', async () => {
    await insertPlace(SVALBARD);
    expect(getProblem().kind).toBe('writeFailed');
  });

  it('is completed by a retry', async () => {
    await insertPlace(SVALBARD);
    await getProblem().retry();

    expect(await readSavedPlaces()).toEqual([AMMERSEE, SVALBARD]);
    expect(getProblem()).toBeUndefined();
  });
});

describe('a corrupt value', () => {
  beforeEach(() => AsyncStorage.setItem(KEY, TRUNCATED_TEXT));

  it('stays reported after a successful write', async () => {
    await insertPlace(SVALBARD);
    expect(getProblem().kind).toBe('corrupt');
  });

  it('is kept under a backup key', async () => {
    await insertPlace(SVALBARD);
    expect(await AsyncStorage.getItem(`${KEY}.backup.1`)).toBe(TRUNCATED_TEXT);
  });

  it('does not replace an earlier backup', async () => {
    await AsyncStorage.setItem(`${KEY}.backup.1`, 'earlier');
    await placesStore.hydrate();

    expect(await AsyncStorage.getItem(`${KEY}.backup.1`)).toBe('earlier');
    expect(await AsyncStorage.getItem(`${KEY}.backup.2`)).toBe(TRUNCATED_TEXT);
  });

  it('is not overwritten if its backup fails', async () => {
    failNextCall('setItem');
    await insertPlace(SVALBARD);
    expect(await AsyncStorage.getItem(KEY)).toBe(TRUNCATED_TEXT);
  });
});

describe('an invalid record', () => {
  it('does not discard the valid records', async () => {
    await AsyncStorage.setItem(
      KEY,
      encodePlaces([{ ...SVALBARD, lat: 91 }, AMMERSEE, null]),
    );
    await placesStore.hydrate();
    expect(placesStore.getData().places).toEqual([AMMERSEE]);
  });
});

describe('a value from a newer version', () => {
  it('is never overwritten', async () => {
    const newerText = encodePlaces([AMMERSEE], 2);
    await AsyncStorage.setItem(KEY, newerText);
    await insertPlace(SVALBARD);
    expect(await AsyncStorage.getItem(KEY)).toBe(newerText);
  });
});
