import { expectError, expectValue } from '../../../test/parse-result';
import { parseDistance, parseHeight } from './length';

describe('parseDistance', () => {
  it.each([
    ['metric', 10],
    ['imperial', 3.048],
  ])('reads a bare number in the %s unit', (units, expected) => {
    expectValue(parseDistance('10', units), expected);
  });

  it.each([
    ['3 Meters', 3],
    ['450 mm', 0.45],
    ['1 m 80 cm', 1.8],
    ['1 200 m', 1200],
    ['3.048 m', 3.048],
    ['10 ft.', 3.048],
    ['5′ 6″', 1.6764],
    ["5'6", 1.6764],
    ['5\'-6"', 1.6764],
    ['5 feet, 6 inches', 1.6764],
    ['100 yds', 91.44],
  ])('reads %j as %d m', (text, expected) => {
    expectValue(parseDistance(text, 'imperial'), expected);
  });

  it.each([
    ['1,200 ft', '1200 or 1.2'],
    ['∞', 'infinity'],
    ['0 m', 'more than 0'],
    ['1m5', 'like 3.5 m'],
    ["1'200", 'like 3.5 m'],
    ['3-5 m', 'like 3.5 m'],
    ['3 kg', 'like 3.5 m'],
    ['1 m 3.28 ft', 'like 3.5 m'],
    ['1 km 0.62 mi', 'like 3.5 m'],
    ['1 mi 1.6 km', 'like 3.5 m'],
  ])('rejects %j with %j', (text, expectedText) => {
    expectError(parseDistance(text, 'metric'), expectedText);
  });
});

describe('parseHeight', () => {
  it.each([
    ['0', 0],
    ['−430', -430],
    ['-282 ft', -85.9536],
    ['-5\'6"', -1.6764],
    ['2.962 km', 2962],
  ])('reads %j as %d m', (text, expected) => {
    expectValue(parseHeight(text, 'metric'), expected);
  });

  it.each(['2.962 m', '2,962 m'])('rejects %j as ambiguous', (text) => {
    expectError(parseHeight(text, 'metric'), '2962 or 2.96');
  });
});
