import { BALANCED_ROCK } from '../../../dev/sample-places';
import { DEFAULT_FINDER_FORM, parseTarget } from './finder-form';

const parseLandmark = (coordinatesText, heightText, heightUnits = 'metric') =>
  parseTarget(
    { ...DEFAULT_FINDER_FORM, coordinatesText, heightText, heightUnits },
    BALANCED_ROCK,
    'metric',
  );

describe('parseTarget', () => {
  it('reads a bare height in heightUnits', () => {
    expect(parseLandmark('38.72, -109.56', '1000', 'imperial')).toEqual(
      parseLandmark('38.72, -109.56', '304.8 m'),
    );
  });

  it('accepts a landmark slightly below the camera', () => {
    expect(
      parseLandmark('38.72, -109.56', '-50').target.altitudeDeg,
    ).toBeCloseTo(-1, 1);
  });

  it.each([
    ['38.73003, -109.59', '10', 'coordinatesText', 'where the camera stands'],
    ['38.72, 109.56', '10', 'coordinatesText', 'more than 500\u00a0km'],
    ['98, 11', '10', 'coordinatesText', 'Latitude must be'],
    ['38.72, -109.56', '12 km', 'heightText', 'to 9000\u00a0m'],
    ['38.72, -109.56', '-500', 'heightText', '10.0° below the horizon'],
  ])(
    'rejects "%s" with the height "%s"',
    (coordinatesText, heightText, field, expectedText) => {
      expect(parseLandmark(coordinatesText, heightText)).toEqual({
        target: null,
        errors: { [field]: expect.stringContaining(expectedText) },
      });
    },
  );
});
