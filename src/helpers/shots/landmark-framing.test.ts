import { computePosition, toHorizonVector } from '@/astronomy';

import { BALANCED_ROCK } from '../../../dev/sample-places';
import {
  createLandmarkTarget,
  createSearch,
  findAllMatches,
} from '../../../test/shot-search';
import { toRadians } from '../math';
import { computeSeparationDeg } from '../vector';
import { computeDiscWidthM, findSideStep } from './landmark-framing';
import { computeSightline } from './sightline';

// On the ellipsoid, at the latitude of `BALANCED_ROCK`.
const METRES_PER_LATITUDE_DEGREE = 111_010;
const METRES_PER_LONGITUDE_DEGREE = 86_955;

const moveCamera = (azimuthDeg, distanceM) => ({
  lat:
    BALANCED_ROCK.lat +
    (distanceM * Math.cos(toRadians(azimuthDeg))) / METRES_PER_LATITUDE_DEGREE,
  lon:
    BALANCED_ROCK.lon +
    (distanceM * Math.sin(toRadians(azimuthDeg))) / METRES_PER_LONGITUDE_DEGREE,
});

describe('findSideStep', () => {
  it.each([
    ['a rising moon', 'moon', { lat: 38.72, lon: -109.56 }, 120],
    ['a setting sun', 'sun', { lat: 38.735, lon: -109.65 }, 60],
    ['a high moon', 'moon', { lat: 38.729, lon: -109.588 }, 170],
  ])(
    'centres %s, seen from the new position',
    (_name, body, coordinates, heightM) => {
      const target = createLandmarkTarget(coordinates, heightM);
      const search = createSearch(body, target);

      const missesDeg = findAllMatches(search).map((match) => {
        const { rightM, instantMs } = findSideStep(
          search,
          target.landmark,
          match.instantMs,
        );
        const camera = moveCamera(target.azimuthDeg + 90, rightM);
        return computeSeparationDeg(
          toHorizonVector(computePosition(body, camera, instantMs)),
          toHorizonVector(computeSightline(camera, coordinates, heightM)),
        );
      });

      expect(missesDeg.length).toBeGreaterThan(10);
      expect(Math.max(...missesDeg)).toBeLessThan(0.005);
    },
  );

  it('returns null for a pass that culminates below the landmark', () => {
    // 28.4° high, due south. The solstice sun reaches 27.9°.
    const target = createLandmarkTarget({ lat: 38.72, lon: -109.59 }, 600);
    const noonMs = Date.parse('2027-12-21T19:16Z');
    expect(
      findSideStep(createSearch('sun', target), target.landmark, noonMs),
    ).toBeNull();
  });
});

describe('computeDiscWidthM', () => {
  it('gives the sun 9.3 m per km at its mean distance', () => {
    const search = { body: 'sun', site: BALANCED_ROCK };
    const instantMs = Date.parse('2028-04-04T12:00Z');
    expect(
      computeDiscWidthM(search, { slantDistanceM: 1000 }, instantMs),
    ).toBeCloseTo(9.3, 1);
  });
});
