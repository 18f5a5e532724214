import { computeExposureValue } from '@/photography';
import { RECIPE_CATEGORIES } from '@/types/recipe';

import { RECIPES } from '.';

// Model-labelled: the usual brightness of each scene, in EV at ISO 100.
const SCENES = [
  {
    scene: 'a moonless dark sky',
    minEv: -8.5,
    maxEv: -6.5,
    ids: [
      'dark-sky',
      'pinpoint-stars',
      'arch-panorama',
      'stacked-sky',
      'tracked-sky',
      'core-close-up',
      'lit-foreground',
      'single-exposure',
      'meteor-shower',
    ],
  },
  {
    scene: 'stars against a sky left dark',
    minEv: -7,
    maxEv: -3,
    ids: [
      'kit-lens',
      'pole-circles',
      'equator-trails',
      'telephoto-trails',
      'light-painting',
    ],
  },
  { scene: 'a suburban sky', minEv: -6, maxEv: -4, ids: ['near-town'] },
  {
    scene: 'land under a crescent or quarter moon',
    minEv: -7,
    maxEv: -4.5,
    ids: ['crescent-lit-land', 'moonlit-trails'],
  },
  { scene: 'an aurora', minEv: -6, maxEv: -3, ids: ['aurora'] },
  {
    scene: 'land under a full moon',
    minEv: -3.5,
    maxEv: -2,
    ids: ['moonlit-landscape'],
  },
  {
    scene: 'a glowing night sky',
    minEv: -2,
    maxEv: 1,
    ids: ['moon-halo', 'city-trails', 'lightning', 'noctilucent-clouds'],
  },
  {
    scene: 'the moon without direct sunlight',
    minEv: -1,
    maxEv: 3,
    ids: ['earthshine', 'total-lunar-eclipse'],
  },
  {
    scene: 'city lights',
    minEv: 2,
    maxEv: 6,
    ids: ['blue-hour-skyline', 'traffic-trails', 'night-street', 'fireworks'],
  },
  {
    scene: 'the western sky at dusk',
    minEv: 6,
    maxEv: 9,
    ids: ['thin-crescent'],
  },
  {
    scene: 'land just after sunset',
    minEv: 9,
    maxEv: 11,
    ids: ['moonrise-landmark'],
  },
  { scene: 'a quarter moon', minEv: 11.5, maxEv: 13, ids: ['quarter-moon'] },
  { scene: 'a full moon', minEv: 13.5, maxEv: 15, ids: ['full-moon'] },
];

const EV_CASES = SCENES.flatMap(({ ids, ...scene }) =>
  ids.map((id) => ({ id, ...scene })),
);

const countDistinct = (values) => new Set(values).size;

describe('RECIPES', () => {
  it('has 33 recipes', () => {
    expect(RECIPES).toHaveLength(33);
  });

  it.each(RECIPE_CATEGORIES)('has at least 6 recipes in %s', (category) => {
    const recipes = RECIPES.filter((recipe) => recipe.category === category);

    expect(recipes.length).toBeGreaterThanOrEqual(6);
  });

  it.each(['id', 'title', 'focus', 'notes'])('has no duplicate %s', (field) => {
    expect(countDistinct(RECIPES.map((recipe) => recipe[field]))).toBe(33);
  });

  it('has no duplicate exposure settings', () => {
    const settings = RECIPES.map(({ iso, aperture, shutterS }) =>
      [iso, aperture, shutterS].join(),
    );

    expect(countDistinct(settings)).toBe(33);
  });

  it('has an expected EV range for every recipe', () => {
    expect(EV_CASES.map(({ id }) => id).sort()).toEqual(
      RECIPES.map(({ id }) => id).sort(),
    );
  });

  it.each(EV_CASES)('exposes $id for $scene', ({ id, minEv, maxEv }) => {
    const exposureValue = computeExposureValue(
      RECIPES.find((recipe) => recipe.id === id),
    );

    expect(exposureValue).toBeGreaterThanOrEqual(minEv);
    expect(exposureValue).toBeLessThanOrEqual(maxEv);
  });

  it('exceeds the 500 rule for the Milky Way only on a tracker', () => {
    const trailingRecipes = RECIPES.filter(
      ({ category, shutterS, focalLengthMm }) =>
        category === 'milkyWay' && shutterS * focalLengthMm > 500,
    );

    expect(trailingRecipes.map(({ id }) => id)).toEqual(['tracked-sky']);
  });
});
