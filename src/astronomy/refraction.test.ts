import { applyRefraction } from './refraction';

describe('applyRefraction', () => {
  it('lifts a body 34′ below the horizon onto it', () => {
    expect(Math.abs(applyRefraction(-34 / 60))).toBeLessThan(0.01);
  });

  it('adds one arcminute at 45°', () => {
    expect(applyRefraction(45)).toBeCloseTo(45 + 1 / 60, 3);
  });

  it('fades to half between −1° and −3°', () => {
    expect(applyRefraction(-2) + 2).toBeCloseTo((applyRefraction(-1) + 1) / 2);
  });

  it('adds nothing at the golden hour threshold', () => {
    expect(applyRefraction(-4)).toBe(-4);
  });
});
