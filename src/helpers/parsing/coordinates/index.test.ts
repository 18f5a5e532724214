import { expectCoordinates, expectError } from '../../../../test/parse-result';
import { parseCoordinates } from '.';

describe('parseCoordinates', () => {
  it('accepts 2,000 characters', () => {
    expectCoordinates(
      parseCoordinates('48.5, 11.25'.padEnd(2000)),
      48.5,
      11.25,
    );
  });

  it('names the limit for longer text', () => {
    expectError(
      parseCoordinates('48.5, 11.25'.padEnd(2001)),
      '2000 characters',
    );
  });
});
