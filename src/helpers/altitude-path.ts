/** Leaves room for the stroke of a curve that reaches the zenith. */
const TOP_ALTITUDE_DEG = 93;

/**
 * Returns the SVG path of evenly spaced altitudes, with the horizon at
 * y = `height`. Each arc ends one sample below the horizon.
 */
export const createAltitudePath = (
  altitudesDeg: number[],
  width: number,
  height: number,
): string => {
  const isAboveHorizon = (index: number) => (altitudesDeg[index] ?? 0) > 0;

  return altitudesDeg
    .map((altitudeDeg, index) => {
      const x = (index / (altitudesDeg.length - 1)) * width;
      const y = (1 - altitudeDeg / TOP_ALTITUDE_DEG) * height;
      const point = `${x.toFixed(1)} ${y.toFixed(1)}`;
      const continuesArc =
        index > 0 && (isAboveHorizon(index) || isAboveHorizon(index - 1));
      if (continuesArc) return `L${point}`;
      return isAboveHorizon(index) || isAboveHorizon(index + 1)
        ? `M${point}`
        : '';
    })
    .join('');
};
