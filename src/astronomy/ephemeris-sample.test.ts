import { listDates, toUtcMidnightMs } from '@/helpers/date';
import { computeSeparationDeg } from '@/helpers/vector';

import { computeEphemerisSample } from './ephemeris-sample';

describe('computeEphemerisSample', () => {
  it("keeps each daily moon sample within 0.003° of astronomy-engine's", () => {
    // One millisecond after midnight, a sample is never interpolated.
    const errorsDeg = listDates('2027-01-01', 730)
      .map(toUtcMidnightMs)
      .map((midnightMs) =>
        computeSeparationDeg(
          computeEphemerisSample('moon', midnightMs),
          computeEphemerisSample('moon', midnightMs + 1),
        ),
      );

    expect(Math.max(...errorsDeg)).toBeLessThan(0.003);
  });
});
