import { BALANCED_ROCK } from '../dev/sample-places';
import { fillField, pressButton, renderApp } from './app';

/** For the default landmark of `searchLandmark`. */
export const FIRST_MATCH = 'Mon 17 May 2027 at 18:22';
export const OPEN_FIRST_MATCH = `Open ${FIRST_MATCH} in Plan`;

export const renderFinder = (options = {}) =>
  renderApp({ path: '/find-shot', places: [BALANCED_ROCK], ...options });

export const fillLandmark = async (coordinatesText = '38.72, -109.56') => {
  await fillField('Landmark coordinates', coordinatesText);
  await fillField('Height above the camera', '120');
};

export const searchLandmark = async (coordinatesText) => {
  await fillLandmark(coordinatesText);
  await pressButton('Find dates');
};
