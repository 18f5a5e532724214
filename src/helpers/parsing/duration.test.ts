import { expectError, expectValue } from '../../../test/parse-result';
import { parseDuration, parseShutter } from './duration';

describe('parseShutter', () => {
  it.each([
    ['1 / 250 sec.', 0.004],
    ['1/250th', 0.004],
    ['1⁄4″', 0.25],
    ['1/1,000', 0.001],
    ['1/8.000', 0.000125],
    ['1/1,6', 0.625],
    ['10/2500', 0.004],
    ['0"5', 0.5],
    ['30”', 30],
    ['30 Seconds', 30],
    ['2’30”', 150],
    ['1,5 h', 5400],
    ['1h30', 5400],
    ['2m30', 150],
    ['1 h 8 min 16 s', 4096],
    ['1 hour and 5 minutes', 3900],
  ])('reads %j as %d s', (text, expected) => {
    expectValue(parseShutter(text), expected);
  });

  it.each([
    ['1:30', 'colon'],
    ['Bulb', 'Bulb'],
    ['0s', 'more than 0'],
    ['-1/60', 'more than 0'],
    ['1,200 s', '1200 or 1.2'],
    ['1/', 'like 1/60'],
    ['1 1/2', 'like 1/60'],
    ['30s2m', 'like 1/60'],
    ['15-20s', 'like 1/60'],
    ['30 mm', 'like 1/60'],
  ])('rejects %j with %j', (text, expectedText) => {
    expectError(parseShutter(text), expectedText);
  });
});

describe('parseDuration', () => {
  it('accepts 0', () => {
    expectValue(parseDuration('0 s'), 0);
  });

  it('rejects a negative time', () => {
    expectError(parseDuration('-1'), '0 or more');
  });
});
