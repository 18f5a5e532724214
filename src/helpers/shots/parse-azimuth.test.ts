import { expectError, expectValue } from '../../../test/parse-result';
import { parseAzimuth } from './parse-azimuth';

describe('parseAzimuth', () => {
  it.each([
    ['118,5', 118.5],
    ['118°30′', 118.5],
    ['118 deg', 118],
    ['113.0°\u00a0ESE', 113],
    ['350 N', 350],
    [' sw ', 225],
    ['N', 0],
    ['360', 0],
  ])('reads "%s" as %d°', (text, expectedDeg) => {
    expectValue(parseAzimuth(text), expectedDeg);
  });

  it.each([
    ['', 'Enter a value'],
    ['361', 'from 0° to 360°'],
    ['-10', 'from 0° to 360°'],
    ['45 W', 'disagree'],
    ['left', 'Enter degrees'],
  ])('rejects "%s"', (text, expectedText) => {
    expectError(parseAzimuth(text), expectedText);
  });
});
