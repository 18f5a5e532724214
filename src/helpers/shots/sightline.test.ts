import { toDegrees } from '../math';
import { computeSightline } from './sightline';

const AMMERSEE = { lat: 48, lon: 11 };
const ZUGSPITZE = { lat: 47.4211, lon: 10.9853 };

describe('computeSightline', () => {
  // WGS 84 geodesics from GeographicLib 2.2.
  it.each([
    [38.73, -109.59, 38.7297, -109.5904, 226.2444, 48.2],
    [38.73, -109.59, 38.7436, -109.4993, 79.1338, 8029.3],
    [48, 11, 47.4211, 10.9853, 180.9873, 64_374.3],
    [0, 30, 0.2, 30.2, 45.1922, 31_380.7],
    [-44, 170.48, -43.595, 170.1418, 328.7149, 52_589.9],
    [-16.8, 179.95, -16.85, -179.97, 122.9929, 10_164.8],
    [78, 16, 78.1, 14.5, 288.575, 36_437],
  ])(
    'follows the geodesic from %d, %d to %d, %d',
    (cameraLat, cameraLon, lat, lon, azimuthDeg, distanceM) => {
      const camera = { lat: cameraLat, lon: cameraLon };
      expect(computeSightline(camera, { lat, lon }, 100)).toMatchObject({
        azimuthDeg: expect.closeTo(azimuthDeg, 3),
        groundDistanceM: expect.closeTo(distanceM, 0),
      });
    },
  );

  it('gives 45° for a near landmark that is as high as it is far', () => {
    const { altitudeDeg } = computeSightline(
      { lat: 38.73, lon: -109.59 },
      { lat: 38.7297, lon: -109.5904 },
      48.2,
    );
    expect(altitudeDeg).toBeCloseTo(45, 1);
  });

  it('lowers a far summit by the surveying correction of 0.068 m per km²', () => {
    const apparentHeightM = 2400 - 0.068 * 64.3743 ** 2;
    expect(computeSightline(AMMERSEE, ZUGSPITZE, 2400).altitudeDeg).toBeCloseTo(
      toDegrees(Math.atan(apparentHeightM / 64_374.3)),
      2,
    );
  });
});
