import * as fc from 'fast-check';

import { CALCULATOR_IDS } from '@/types/calculator';

import { replaceNoBreakSpaces } from '../../test/plain-text';
import { CALCULATORS, findCalculator } from '.';
import { evaluateCalculator, getFieldIds } from './calculator';
import { FIELDS } from './fields';
import { createDefaultInputs } from './inputs';

const evaluateTexts = (calculatorId, texts) => {
  const calculator = findCalculator(calculatorId);
  return evaluateCalculator(calculator, {
    units: 'metric',
    texts: { ...calculator.defaultTexts, ...texts },
  });
};

const FOUR_THIRDS = { sensorWmm: '17.3', sensorHmm: '13' };

describe('CALCULATORS', () => {
  it('has one calculator for each id', () => {
    expect(CALCULATORS.map(({ id }) => id)).toEqual(CALCULATOR_IDS);
  });

  // The examples are those of the tests in src/photography.
  it.each([
    [
      'depth-of-field',
      { focalLengthMm: '50', aperture: '8', focusM: '3' },
      ['2.34 – 4.19 m', '1.85 m', '10.5 m'],
    ],
    [
      'hyperfocal',
      { focalLengthMm: '24', aperture: '8' },
      ['2.42 m', '1.21 m – ∞', '2.40 m – ∞'],
    ],
    [
      'npf',
      { focalLengthMm: '20', aperture: '1.8', ...FOUR_THIRDS },
      ['12.0 s', '10 s', '12.5 s'],
    ],
    [
      'rule-500',
      { focalLengthMm: '25', ...FOUR_THIRDS },
      ['10.0 s', '10 s', '50 mm'],
    ],
    [
      'exposure',
      { aperture: '2', shutterS: '16', iso: '3200' },
      ['−7.0 EV', 'Milky Way, no moon', '−2.0'],
    ],
    [
      'equivalent-exposure',
      {
        aperture: '8',
        shutterS: '1/60',
        iso: '100',
        newAperture: '16',
        newIso: '800',
      },
      ['1/120 s', '1/125 s', '2 stops darker', '3 stops brighter'],
    ],
    [
      'nd-filter',
      { shutterS: '4', filterStops: 'ND1000' },
      ['1 h 8 min 16 s', 'Bulb', '10 stops', '1024×'],
    ],
    [
      'star-trails',
      { frameCount: '240', exposureS: '30', gapS: '0', declinationDeg: '-60' },
      ['2 h', '15.0°', '30.0°'],
    ],
    [
      'field-of-view',
      { focalLengthMm: '50', subjectM: '10' },
      ['39.6° × 27.0°', '46.8°', '7.20 × 4.80 m'],
    ],
    [
      'equivalent-focal-length',
      { focalLengthMm: '25', aperture: '1.4', ...FOUR_THIRDS },
      ['50 mm', '2.00×', 'f/2.8'],
    ],
    ['crop-factor', FOUR_THIRDS, ['2.00×', '21.64 mm', '26%']],
    [
      'time-lapse',
      { intervalS: '5', exposureS: '2' },
      ['19 min 57 s', '240', '6 GB', '120×'],
    ],
    [
      'sunny-16',
      { lightAperture: '8', aperture: '4', iso: '100' },
      ['1/400 s', '1/400 s', '12.6'],
    ],
    [
      'focus-stacking',
      { aperture: '8', nearSubjectM: '50 cm', farSubjectM: 'inf' },
      ['3 frames', '0.50 m – ∞'],
    ],
  ])('%s matches its worked example', (calculatorId, texts, expected) => {
    const { readout, rows } = evaluateTexts(calculatorId, texts).result;

    expect([readout, ...Object.values(rows)].map(replaceNoBreakSpaces)).toEqual(
      expected,
    );
  });

  it.each([
    [
      'depth-of-field',
      { focalLengthMm: '600', focusM: '0.6' },
      'focusM',
      'more than the focal length',
    ],
    [
      'focus-stacking',
      { nearSubjectM: '2 cm' },
      'nearSubjectM',
      'more than the focal length',
    ],
    [
      'focus-stacking',
      { nearSubjectM: '5', farSubjectM: '2' },
      'farSubjectM',
      'more than the nearest subject',
    ],
    [
      'focus-stacking',
      { focalLengthMm: '200', nearSubjectM: '0.3' },
      'nearSubjectM',
      'more than 200 frames',
    ],
    [
      'time-lapse',
      { intervalS: '10', exposureS: '15' },
      'intervalS',
      'at least the exposure',
    ],
  ])('%s refuses %j', (calculatorId, texts, fieldId, expectedError) => {
    expect(evaluateTexts(calculatorId, texts)).toEqual({
      errors: { [fieldId]: expect.stringContaining(expectedError) },
    });
  });
});

/** Spreads values over every order of magnitude in the range, with both ends. */
const createTextArbitrary = ({ min, max, inputKind, presets }) => {
  const rangeTexts = fc.integer({ min: 0, max: 100 }).map((step) => {
    const value = min + (Math.min(max, 1e9) - min) * (step / 100) ** 8;
    return value.toFixed(inputKind === 'integer' ? 0 : 7);
  });
  return fc.oneof(
    { arbitrary: rangeTexts, weight: 20 },
    ...presets.map(({ text }) => fc.constant(text)),
  );
};

const listLeafValues = (value) =>
  typeof value === 'object'
    ? Object.values(value).flatMap(listLeafValues)
    : [String(value)];

describe.each(CALCULATORS)('$id', (calculator) => {
  it.each(['metric', 'imperial'])(
    'opens with a result and its figure in %s units',
    (units) => {
      const { result } = evaluateCalculator(
        calculator,
        createDefaultInputs(calculator, units),
      );

      expect(result.figure?.kind).toBe(calculator.figureKind);
    },
  );

  it('gives no NaN for valid input', () => {
    const textsArbitrary = fc.record(
      Object.fromEntries(
        getFieldIds(calculator).map((id) => [
          id,
          createTextArbitrary(FIELDS.metric[id]),
        ]),
      ),
    );
    fc.assert(
      fc.property(
        textsArbitrary,
        fc.constantFrom('metric', 'imperial'),
        (texts, units) => {
          const { result } = evaluateCalculator(calculator, { texts, units });
          fc.pre(result !== undefined);

          expect(
            listLeafValues([result.readout, result.rows]).join(),
          ).not.toMatch(/NaN|Infinity|undefined|\de[+-]/);
          expect(listLeafValues(result.figure)).not.toContain('NaN');
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
