/**
 * Returns the SVG path of the lit part of a disc that is centred on the origin
 * and lit from the right.
 */
export const createLitMoonPath = (
  radius: number,
  illuminatedFraction: number,
): string => {
  const terminatorRadius = radius * Math.abs(1 - 2 * illuminatedFraction);
  const terminatorSweep = illuminatedFraction > 0.5 ? 1 : 0;
  return [
    `M0 ${-radius}`,
    `A${radius} ${radius} 0 0 1 0 ${radius}`,
    `A${terminatorRadius.toFixed(2)} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}`,
    'Z',
  ].join('');
};
