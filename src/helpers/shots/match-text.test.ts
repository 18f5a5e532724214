import {
  createDirection,
  createLandmarkTarget,
  createSearch,
  findAllMatches,
} from '../../../test/shot-search';
import { describeMatch } from './match-text';

const describeMatches = (search, units = 'metric') =>
  findAllMatches(search)
    .slice(0, 20)
    .map((match) =>
      describeMatch(search, match, {
        timezone: 'America/Denver',
        clockFormat: '24',
        units,
      }),
    );

describe('describeMatch', () => {
  it('gives the disc width in feet for imperial units', () => {
    // 25.6 m, from the moon's distance on 17 May 2027.
    const target = createLandmarkTarget({ lat: 38.72, lon: -109.56 }, 120);
    const [{ discWidth }] = describeMatches(
      createSearch('moon', target),
      'imperial',
    );
    expect(discWidth).toBe('Disc 84\u00a0ft wide');
  });

  it('gives the core no disc width', () => {
    const target = createLandmarkTarget({ lat: 38.72, lon: -109.59 }, 450);
    const [{ discWidth }] = describeMatches(createSearch('core', target));
    expect(discWidth).toBeNull();
  });

  // The sun sets north of due west before the equinox, and south of it afterwards.
  it.each([
    ['Sun 19 Sep 2027', null],
    ['Mon 27 Sep 2027', 'Below the horizon then'],
  ])(
    'gives the western sun on %s the horizon warning %p',
    (date, horizonWarning) => {
      const search = createSearch('sun', createDirection(270, 0), {
        toleranceDeg: 2,
      });
      expect(describeMatches(search)).toContainEqual(
        expect.objectContaining({ date, horizonWarning }),
      );
    },
  );
});
