import { expectError } from '../../../../test/parse-result';
import { parseCoordinates } from '.';

describe('the latitude of a pair', () => {
  it.each([
    ['48,11', 48.11],
    ['48,125', 48.125],
    ['0', 0],
    ['−90', -90],
    ['24.5 S', -24.5],
    ["0°30'S", -0.5],
    ['N 48° 30.000', 48.5],
    ['Lat: 48.5', 48.5],
    ['n24d30m36s', 24.51],
    ['s 24d30m36s', -24.51],
    ['+24d30m36s', 24.51],
    ['24d30m36ss', -24.51],
    ['24d30m36S', -24.51],
    ['24 deg 30 mins', 24.5],
    ['24 deg 30 min 36 s N', 24.51],
    ['24degS', -24],
  ])('reads %j as %d', (text, expected) => {
    expect(parseCoordinates(`${text}; 11°`).value.lat).toBeCloseTo(expected, 9);
  });

  it.each([
    ['90.01', '−90 to 90'],
    ['+24.5 S', 'sign and S'],
    ['24d30m36s', 'seconds or south'],
    ['24D30M36S', 'seconds or south'],
    ['24 deg 30 min 36 s', 'seconds or south'],
  ])('rejects %j with %j', (text, expectedText) => {
    expectError(
      parseCoordinates(
        `${text}; 111° ${text === text.toUpperCase() ? 'E' : 'e'}`,
      ),
      expectedText,
    );
  });
});
