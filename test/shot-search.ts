import { DEFAULT_FINDER_FORM } from '@/helpers/shots/finder-form';
import { createShotSearch, findShotMatches } from '@/helpers/shots/search';
import { computeSightline } from '@/helpers/shots/sightline';

import { BALANCED_ROCK } from '../dev/sample-places';

export const createDirection = (azimuthDeg, altitudeDeg) => ({
  azimuthDeg,
  altitudeDeg,
  landmark: null,
});

/** The target for a landmark that is seen from `BALANCED_ROCK`. */
export const createLandmarkTarget = (coordinates, heightM) => {
  const sightline = computeSightline(BALANCED_ROCK, coordinates, heightM);
  return { ...sightline, landmark: { ...coordinates, ...sightline } };
};

export const createSearch = (
  body,
  target,
  { site = BALANCED_ROCK, startTime = '2027-05-12T09:00Z', ...form } = {},
) =>
  createShotSearch(
    { ...DEFAULT_FINDER_FORM, ...form, body },
    target,
    site,
    Date.parse(startTime),
  );

export const findAllMatches = (search) =>
  findShotMatches(search, search.interval);
