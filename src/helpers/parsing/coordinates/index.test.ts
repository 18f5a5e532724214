import {
  expectCoordinates,
  expectError,
  expectValue,
} from '../../../../test/parse-result';
import { parseCoordinates, parseLatitude, parseLongitude } from '.';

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

describe('parseLatitude', () => {
  it.each([
    ['48,11', 48.11],
    ['48,125', 48.125],
    ['48.', 48],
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
    expectValue(parseLatitude(text), expected);
  });

  it.each([
    ['', 'one latitude'],
    ['48.5, 11.25', 'one latitude'],
    ['90.01', '−90 to 90'],
    ['11.25 E', 'That is a longitude'],
    ['+24.5 S', 'sign and S'],
    ['24d30m36s', 'seconds or south'],
    ['24D30M36S', 'seconds or south'],
    ['24 deg 30 min 36 s', 'seconds or south'],
  ])('rejects %j with %j', (text, expectedText) => {
    expectError(parseLatitude(text), expectedText);
  });
});

describe('parseLongitude', () => {
  it.each([
    ['180', 180],
    ['24d30m36s', 24.51],
    ['W 122° 15′', -122.25],
    ['011°15.000 east', 11.25],
  ])('reads %j as %d', (text, expected) => {
    expectValue(parseLongitude(text), expected);
  });

  it.each([
    ['181', '−180 to 180'],
    ['48.5 N', 'That is a latitude'],
    ['11,25 O', 'east or west'],
  ])('rejects %j with %j', (text, expectedText) => {
    expectError(parseLongitude(text), expectedText);
  });
});
