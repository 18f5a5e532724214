import * as fc from 'fast-check';

import fixtureRows from '../../../test/fixtures/typed-input.json';
import {
  parseAngle,
  parseAperture,
  parseCoordinates,
  parseDistance,
  parseDuration,
  parseHeight,
  parseInteger,
  parseIso,
  parseNumber,
  parseShutter,
} from '.';

const createMatcher = (expected) =>
  typeof expected === 'number' ? expect.closeTo(expected, 10) : expected;

describe.each([
  ['coordinates', parseCoordinates, 24, 13],
  ['shutter', parseShutter, 17, 8],
  ['aperture', parseAperture, 8, 7],
  ['distance', (text) => parseDistance(text, 'metric'), 11, 4],
])('the %s fixture', (field, parseText, validCount, invalidCount) => {
  const rows = fixtureRows.filter((row) => row.field === field);
  const validRows = rows.filter((row) => row.expected !== null);
  const invalidRows = rows.filter((row) => row.expected === null);

  it('has all its rows', () => {
    expect(validRows).toHaveLength(validCount);
    expect(invalidRows).toHaveLength(invalidCount);
  });

  it.each(validRows)('accepts $text', ({ text, expected }) => {
    const value = createMatcher(expected);
    expect(parseText(text)).toEqual({ ok: true, value });
  });

  it.each(invalidRows)('rejects $text', ({ text }) => {
    expect(parseText(text).ok).toBe(false);
  });
});

const FRAGMENTS = [
  ...'0159 .,;:/-+°\'"()NSEWOmshfk%',
  ...[
    '48',
    '000',
    '1e999',
    '9'.repeat(45),
    'Infinity',
    'NaN',
    'ft',
    'lat',
    'lon',
  ],
  ...[
    'geo:',
    'https://google.com/maps/@',
    '?q=',
    '!3d',
    '!4d',
    '%E2',
    '{{unit}}',
  ],
];
const arbitraryText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
  fc
    .tuple(fc.constantFrom(...FRAGMENTS), fc.nat(2000))
    .map(([fragment, count]) => fragment.repeat(count)),
);
const FINISHED_SENTENCE = /^[^{}]+ [^{}]+\.$/;

const isWellFormed = ({ ok, value, error }) => {
  if (!ok) return FINISHED_SENTENCE.test(error);
  const numbers = typeof value === 'number' ? [value] : [value.lat, value.lon];
  return numbers.every(Number.isFinite);
};

describe('arbitrary text', () => {
  it.each(
    Object.entries({
      parseAngle,
      parseAperture,
      parseCoordinates,
      parseDistance: (text) => parseDistance(text, 'imperial'),
      parseDuration,
      parseHeight: (text) => parseHeight(text, 'metric'),
      parseInteger,
      parseIso,
      parseNumber: (text) => parseNumber(text, ['mm']),
      parseShutter,
    }),
  )('makes %s return finite numbers or a sentence', (_, parseText) => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        expect(isWellFormed(parseText(text))).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
