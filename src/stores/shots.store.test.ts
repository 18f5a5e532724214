import AsyncStorage from '@react-native-async-storage/async-storage';

import { createId } from '@/helpers/id';
import { createRange } from '@/helpers/math';
import { MAX_PLACE_NAME_LENGTH } from '@/types/location';
import {
  MAX_SHOT_COUNT,
  MAX_SHOT_NOTES_LENGTH,
  MAX_SHOT_TITLE_LENGTH,
} from '@/types/shot';

import { shotsStore } from './shots.store';

const MAX_ANDROID_VALUE_BYTE_COUNT = 2_000_000;
const THREE_BYTE_CHARACTER = '月';
const INSTANT_MS = Date.parse('2100-12-31T00:00Z');

const createLargestShot = () => ({
  id: createId(INSTANT_MS),
  title: THREE_BYTE_CHARACTER.repeat(MAX_SHOT_TITLE_LENGTH),
  notes: THREE_BYTE_CHARACTER.repeat(MAX_SHOT_NOTES_LENGTH),
  instantMs: INSTANT_MS,
  site: {
    name: THREE_BYTE_CHARACTER.repeat(MAX_PLACE_NAME_LENGTH),
    lat: -137 / 3,
    lon: -202 / 3,
    timezone: 'America/Argentina/ComodRivadavia',
  },
  body: 'moon',
});

describe('shotsStore', () => {
  it('fits the largest permitted data into one Android value', async () => {
    await shotsStore.hydrate();
    const shots = createRange(MAX_SHOT_COUNT).map(createLargestShot);
    await shotsStore.mutateData(() => ({ shots }));

    const storedText = await AsyncStorage.getItem('duskarc.shots');
    expect(Buffer.byteLength(storedText)).toBeLessThan(
      MAX_ANDROID_VALUE_BYTE_COUNT,
    );
  });
});
