import { expectError } from '../../../test/parse-result';
import { parseFilterStops } from './nd-filter';

describe('parseFilterStops', () => {
  it.each([
    ['10', 10],
    ['6,5', 6.5],
    ['10 stops', 10],
    ['10-stop ND', 10],
    ['3 EV', 3],
    ['ND8', 3],
    ['nd 64', 6],
    ['ND500', 9],
    ['ND1000', 10],
    ['ND-1,000', 10],
    ['ＮＤ１０００', 10],
    ['ND32000', 15],
    ['ND32k', 15],
    ['ND400', 8.64],
    ['NDx400', 8.64],
    ['ND100000', 16.61],
    ['ND 100 000', 16.61],
    ['1000x', 10],
    ['8×', 3],
    ['1000', 10],
    ['ND 3.0', 10],
    ['ND0,9', 3],
    ['ND.6', 2],
    ['1.8 ND', 6],
    ['ND8 + ND64', 9],
    ['ND8+', 3],
  ])('reads %s as %d stops', (text, expected) => {
    expect(parseFilterStops(text)).toEqual({
      ok: true,
      value: expect.closeTo(expected, 2),
    });
  });

  it.each(['ND3', 'ND6', 'ND10', 'ND 110', '106'])(
    'refuses the ambiguous label %s',
    (text) => {
      expectError(parseFilterStops(text), 'differs between brands');
    },
  );

  it.each(['ND', 'ND0', 'ND200000', '-3', 'dark', 'ND8 + dark'])(
    'refuses %s',
    (text) => {
      expectError(parseFilterStops(text), 'Enter a filter');
    },
  );
});
