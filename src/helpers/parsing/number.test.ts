import { expectError, expectValue } from '../../../test/parse-result';
import { parseInteger, parseNumber } from './number';

describe('parseNumber', () => {
  it.each([
    ['24', 24],
    ['5,9', 5.9],
    ['.5', 0.5],
    ['2.', 2],
    ['0,030', 0.03],
    ['23.976', 23.976],
    ['−6,5', -6.5],
    ['+ 3', 3],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1 200', 1200],
    ['1\u202f200,5', 1200.5],
    ['1’200', 1200],
    ['1,200,000', 1200000],
    ['２４．５', 24.5],
    ['٢٤٫٥', 24.5],
    ['\u200e24\u00a0', 24],
  ])('reads %j as %d', (text, expected) => {
    expectValue(parseNumber(text), expected);
  });

  it.each([
    ['24mm', 'mm', 24],
    ['5,9 µm', 'µm', 5.9],
    ['5.9 \u03bcm', 'µm', 5.9],
    ['5.9um', 'µm', 5.9],
    ['24 mp', 'MP', 24],
    ['25 FPS', 'fps', 25],
    ['1.5x', '×', 1.5],
  ])('accepts %j with the unit %s', (text, unit, expected) => {
    expectValue(parseNumber(text, [unit]), expected);
  });

  it.each([
    [' ', 'Enter a value'],
    ['1,200', '1200 or 1.2'],
    ['1.200 mm', '1200 or 1.2'],
    ['24 cm', 'in mm'],
    ['24-70', 'a number'],
    ['2 4', 'a number'],
    ['1.2.3', 'a number'],
    ['1e3', 'a number'],
    ['0x10', 'a number'],
    ['--2', 'a number'],
    ['1½', 'in mm'],
  ])('rejects %j with %j', (text, expectedText) => {
    expectError(parseNumber(text, ['mm']), expectedText);
  });

  it('rejects a unit when the field has none', () => {
    expectError(parseNumber('24mm'), 'just the number');
  });

  it('names the length limit', () => {
    expectError(parseNumber('9'.repeat(101)), '100 characters');
  });

  it('returns 0, not −0', () => {
    expect(parseNumber('-0')).toEqual({ ok: true, value: 0 });
  });
});

describe('parseInteger', () => {
  it.each([
    ['1,200', 1200],
    ['12.800', 12800],
    ['1 200 frames', 1200],
    ['12.0', 12],
    ['0', 0],
    ['-3', -3],
  ])('reads %j as %d', (text, expected) => {
    expectValue(parseInteger(text, ['frames']), expected);
  });

  it.each(['1.5', '0,500', '1,200.5', 'ten'])('rejects %j', (text) => {
    expectError(parseInteger(text), 'whole number');
  });
});
