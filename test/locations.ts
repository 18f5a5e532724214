import AsyncStorage from '@react-native-async-storage/async-storage';

import { pressButton, renderApp } from './app';

export const readStoredPlaces = async () => {
  const text = await AsyncStorage.getItem('duskarc.places');
  return text === null ? [] : JSON.parse(text).data.places;
};

export const renderLocations = (options) =>
  renderApp({ path: '/locations', ...options });

export const renderNewPlace = (options) =>
  renderApp({ path: '/locations/new', ...options });

/** Opens the editor from the list. By default `place` is the only, active place. */
export const renderPlaceEditor = async (place, options) => {
  const app = await renderLocations({ places: [place], ...options });
  await pressButton(`Edit ${place.name}`);
  return app;
};
