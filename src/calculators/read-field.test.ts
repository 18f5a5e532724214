import * as fc from 'fast-check';

import { FIELD_IDS } from '@/types/calculator';

import fixtureRows from '../../test/fixtures/typed-input.json';
import { expectError, expectValue } from '../../test/parse-result';
import { replaceNoBreakSpaces } from '../../test/plain-text';
import { FIELDS } from './fields';
import { findPreset, readField } from './read-field';

const FIXTURE_FIELDS = {
  shutter: FIELDS.metric.shutterS,
  aperture: FIELDS.metric.aperture,
  distance: FIELDS.metric.focusM,
};

const FRAGMENTS = [
  ...'0159 .,:/-+°\'"∞xkmsf',
  'ND',
  'stops',
  '000',
  '1e999',
  '9'.repeat(45),
  'NaN',
  '{{range}}',
];

describe('readField', () => {
  const rows = fixtureRows.filter(({ field }) => field in FIXTURE_FIELDS);

  it('has 55 typed-input rows to check', () => {
    expect(rows).toHaveLength(55);
  });

  it.each(rows.filter(({ expected }) => expected !== null))(
    'accepts the $field $text',
    ({ field, text, expected }) => {
      expectValue(readField(FIXTURE_FIELDS[field], text), expected);
    },
  );

  it.each(rows.filter(({ expected }) => expected === null))(
    'refuses the $field $text and names the range',
    ({ field, text }) => {
      expectError(readField(FIXTURE_FIELDS[field], text), ' to ');
    },
  );

  it.each([
    ['aperture', '0', 'Enter f/0.7 to f/64.'],
    ['focalLengthMm', '', 'Enter 1 mm to 5000 mm.'],
    ['focalLengthMm', '5001', 'Enter 1 mm to 5000 mm.'],
    ['declinationDeg', '-91', 'Enter −90° to 90°.'],
    ['filterStops', '31', 'Enter 1 to 30 stops, or ND2 to ND100000.'],
    [
      'frameCount',
      '2.5',
      'Enter a whole number. Range: 1 frame to 100000 frames.',
    ],
    ['shutterS', '0', 'Must be more than 0. Range: 1/80000 s to 24 h.'],
  ])('answers %s "%s" with "%s"', (fieldId, text, expected) => {
    expect(
      replaceNoBreakSpaces(readField(FIELDS.metric[fieldId], text).error),
    ).toBe(expected);
  });

  it.each([
    ['focalLengthMm', ' 24MM ', 24],
    ['pixelPitchUm', '5,9 μm', 5.9],
    ['pixelPitchUm', '4.3 microns', 4.3],
    ['cocMm', '.030', 0.03],
    ['framesPerSecond', '23.976p', 23.976],
    ['frameCount', '1,200 frames', 1200],
    ['declinationDeg', '−29°30′', -29.5],
    ['gapS', '0', 0],
  ])('reads %s "%s" as %d', (fieldId, text, expected) => {
    expectValue(readField(FIELDS.metric[fieldId], text), expected);
  });

  it.each(['metric', 'imperial'])('accepts every %s preset', (units) => {
    const refusedPresets = Object.values(FIELDS[units]).flatMap((field) =>
      field.presets.filter(({ text }) => !readField(field, text).ok),
    );

    expect(refusedPresets).toEqual([]);
  });

  it('returns a number or a sentence for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...FIELD_IDS),
        textArbitrary,
        (fieldId, text) => {
          const { value, error } = readField(FIELDS.imperial[fieldId], text);

          expect(error ?? String(value)).toMatch(/^[^{}]+\.$|^-?\d|^Infinity$/);
        },
      ),
      { seed: 1, numRuns: 10_000 },
    );
  });
});

describe('findPreset', () => {
  it('matches another spelling of the value', () => {
    expect(findPreset(FIELDS.metric.filterStops, '10').label).toBe('ND1000');
  });
});
