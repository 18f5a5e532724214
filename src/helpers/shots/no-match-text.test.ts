import { AMMERSEE, SVALBARD } from '../../../dev/sample-places';
import { createDirection, createSearch } from '../../../test/shot-search';
import { describeNoAlignment } from './no-match-text';

const EQUATOR = { ...AMMERSEE, lat: 0 };
const ANTARCTIC = { ...AMMERSEE, lat: -80 };

const describeDirection = (body, site, azimuthDeg, altitudeDeg) =>
  describeNoAlignment(
    createSearch(body, createDirection(azimuthDeg, altitudeDeg), { site }),
  );

// The sun's declination reaches ±23.44°, and the core's is −29.0°.
describe('describeNoAlignment', () => {
  it('gives the rise and set azimuths for a target on the horizon', () => {
    expect(describeDirection('sun', EQUATOR, 20, 0)).toBe(
      'The sun rises only between 67° and 113° here on these dates, and sets between 247° and 293°.',
    );
  });

  it('gives the two azimuths of the core at the altitude of the target', () => {
    expect(describeDirection('core', EQUATOR, 90, 30)).toBe(
      'The core climbs through 30.0° only at 124° here on these dates, and sinks through it at 236°.',
    );
  });

  it('gives the highest altitude for a target above it', () => {
    expect(describeDirection('sun', AMMERSEE, 180, 80)).toContain(
      'no higher than 65.4°',
    );
  });

  it('gives the lowest altitude of a circumpolar body', () => {
    expect(describeDirection('core', ANTARCTIC, 180, 5)).toContain(
      'no lower than 19.1°',
    );
  });

  it('says when the body never rises', () => {
    expect(describeDirection('core', SVALBARD, 180, 5)).toContain(
      'The core never rises here',
    );
  });

  it('names the tolerance for a target within reach', () => {
    expect(describeDirection('moon', AMMERSEE, 270, 5)).toContain(
      'misses it by more than 1°',
    );
  });
});
