export { parseAngle } from './angle';
export { parseCoordinates } from './coordinates';
export { parseDuration, parseShutter } from './duration';
export { parseAperture, parseIso } from './exposure';
export { parseDistance, parseHeight } from './length';
export { parseInteger, parseNumber } from './number';
export type { ParseResult } from './result';
