import { expectError, expectValue } from '../../../test/parse-result';
import { parseAperture, parseIso } from './exposure';

describe('parseAperture', () => {
  it.each(['F2,8', 'f / 2.8', 'F:2.8', '1 : 2,8', 'ｆ／２．８'])(
    'reads %j as 2.8',
    (text) => {
      expectValue(parseAperture(text), 2.8);
    },
  );

  it.each([
    ['', 'f/0.7 to f/64'],
    ['0', 'f/0.7 to f/64'],
    ['65', 'f/0.7 to f/64'],
    ['-2.8', 'f/0.7 to f/64'],
    ['1/60', 'f/0.7 to f/64'],
    ['f/3.5–5.6', 'zoom'],
    ['T1.5', 'T-stop'],
  ])('rejects %j with %j', (text, expectedText) => {
    expectError(parseAperture(text), expectedText);
  });
});

describe('parseIso', () => {
  it.each([
    ['ISO 3200', 3200],
    ['iso-100', 100],
    ['400 ASA', 400],
    ['12,800', 12800],
    ['12.800', 12800],
    ['102 400', 102400],
    ['12.8k', 12800],
  ])('reads %j as %d', (text, expected) => {
    expectValue(parseIso(text), expected);
  });

  it.each([
    ['0', 'more than 0'],
    ['-100', 'like 3200'],
    ['Auto', 'like 3200'],
    ['100.5', 'like 3200'],
    ['1600-3200', 'like 3200'],
  ])('rejects %j with %j', (text, expectedText) => {
    expectError(parseIso(text), expectedText);
  });
});
