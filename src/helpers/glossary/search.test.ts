import { GLOSSARY_TERMS } from '@/content/glossary';
import { common } from '@/i18n/en/common';

import { searchGlossary } from './search';

const getTermNames = (section) => section.data.map(({ term }) => term);

describe('searchGlossary', () => {
  it('returns every term for a blank query', () => {
    expect(searchGlossary('  ').flatMap(getTermNames)).toHaveLength(
      GLOSSARY_TERMS.length,
    );
  });

  it('orders the sections from digits to Z', () => {
    const titles = searchGlossary('').map(({ title }) => title);

    expect(titles.join('')).toMatch(/^0–9ABCDEFGHI.*Z$/);
  });

  it('sorts a section alphabetically, ignoring case', () => {
    const section = searchGlossary('').find(({ title }) => title === 'N');

    expect(getTermNames(section).slice(0, 3)).toEqual([
      'Nautical twilight',
      'ND filter',
      'New moon',
    ]);
  });

  it.each([
    ['upper case', 'AZIMUTH', 'Azimuth'],
    ['accents', 'zénith', 'Zenith'],
    ['surrounding spaces', ' blue hour ', 'Blue hour'],
    ['a prefix', 'hyperf', 'Hyperfocal distance'],
    ['a later word', 'confusion', 'Circle of confusion'],
    ['reordered words', 'rule 500', '500 rule'],
    ['an abbreviation', 'ev', 'Exposure value'],
    ['a missing hyphen', 'fstop', 'Aperture'],
    ['a missing space', 'milkyway', 'Milky Way'],
    ['a straight apostrophe', "earth's curvature", 'Earth’s curvature'],
    ['a plural', 'megapixels', 'Megapixel'],
  ])('accepts %s', (_, query, expectedName) => {
    expect(searchGlossary(query)[0].data[0].term).toBe(expectedName);
  });

  it('puts an exact name before names that contain it', () => {
    expect(getTermNames(searchGlossary('stacking')[0])).toEqual([
      'Stacking',
      'Focus stacking',
    ]);
  });

  it('lists matches in definitions in their own section', () => {
    expect(searchGlossary('Sagittarius')).toMatchObject([
      { title: 'Mentioned in', data: [{ term: 'Galactic core' }] },
    ]);
  });

  it.each(['quasar', '[a-z]*', '\\'])('returns no section for %s', (query) => {
    expect(searchGlossary(query)).toEqual([]);
  });

  it.each([
    ...Object.values(common.lightPhases),
    ...Object.values(common.moonPhases),
  ])('finds a term for the label "%s"', (label) => {
    expect(searchGlossary(label)[0].title).toBe('Terms');
  });
});
