import { replaceNoBreakSpaces } from '../../../test/plain-text';
import {
  formatAperture,
  formatCalculatedTime,
  formatShutter,
} from './exposure';

describe('formatAperture', () => {
  it.each([
    [0.95, 'f/0.95'],
    [2.8, 'f/2.8'],
    [8, 'f/8'],
  ])('writes %d as %s', (aperture, expected) => {
    expect(formatAperture(aperture)).toBe(expected);
  });
});

describe('formatShutter', () => {
  it.each([
    [1 / 125, '1/125 s'],
    [1 / 13, '1/13 s'],
    [0.25, '1/4 s'],
    [0.3, '0.3 s'],
    [20, '20 s'],
    [90, '1 min 30 s'],
    [240, '4 min'],
  ])('writes %d as %s', (shutterS, expected) => {
    expect(replaceNoBreakSpaces(formatShutter(shutterS))).toBe(expected);
  });
});

describe('formatCalculatedTime', () => {
  it.each([
    [1 / 128, '1/128 s'],
    [0.533, '0.53 s'],
    [12, '12.0 s'],
    [4096, '1 h 8 min 16 s'],
  ])('writes %d as %s', (timeS, expected) => {
    expect(replaceNoBreakSpaces(formatCalculatedTime(timeS))).toBe(expected);
  });

  it.each([
    [59.96, '1 min'],
    [119.6, '2 min'],
    [7199.6, '2 h'],
  ])('rounds %d to %s before splitting it', (timeS, expected) => {
    expect(replaceNoBreakSpaces(formatCalculatedTime(timeS))).toBe(expected);
  });
});
