import { roundScoreParts } from './score';

describe('roundScoreParts', () => {
  it('rounds a part up if plain rounding would fall short of the score', () => {
    expect(
      roundScoreParts({ visibility: 24.4, moon: 12.3, height: 7.2 }),
    ).toEqual({ visibility: 25, moon: 12, height: 7 });
  });

  it('rounds a part down if plain rounding would exceed the score', () => {
    expect(
      roundScoreParts({ visibility: 24.6, moon: 30, height: 7.5 }),
    ).toEqual({ visibility: 25, moon: 30, height: 7 });
  });
});
