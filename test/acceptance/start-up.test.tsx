import AsyncStorage from '@react-native-async-storage/async-storage';

import { AMMERSEE } from '../../dev/sample-places';
import { renderApp } from '../app';

describe('start-up', () => {
  it('reads only the stores that Plan shows', async () => {
    await renderApp({ places: [AMMERSEE] });

    expect(AsyncStorage.getItem.mock.calls.map(([key]) => key).sort()).toEqual([
      'duskarc.location',
      'duskarc.places',
      'duskarc.settings',
      'duskarc.shots',
    ]);
  });
});
