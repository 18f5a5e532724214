import { parseField } from './normalize';
import { convertDecimal, readSignedValue } from './number';
import { acceptValue, type ParseResult, rejectInput } from './result';

// Only the last component can have a fraction. Angles are never grouped, so
// "48,125" is a decimal. Three digits at most keep packed "0030" from being 30°.
const DEGREES = /^(\d{1,3}(?:[.,]\d*)?|[.,]\d+) ?°?$/;
const DEGREES_MINUTES = /^(\d{1,3})(?: ?[°:] ?| )(\d\d?(?:[.,]\d+)?) ?'?$/;
const DEGREES_MINUTES_SECONDS =
  /^(\d{1,3})(?: ?[°:] ?|[ -])(\d\d?)(?: ?[':] ?|[ -])(\d\d?(?:[.,]\d+)?) ?"?$/;

const DEGREE_WORD = /(?<=\d) ?(?:degrees?|deg|d(?![a-z])|\*)/gi;
const MINUTE_WORD = /(?<=° ?[\d.,]{1,12}) ?(?:minutes?|min|m)/gi;
const SECOND_WORD = /(?<=\d) ?(?:seconds?|sec)/gi;
/** The "s" of "30m15s" has the case of its "m"; in "30m15S" it means south. */
const SECOND_LETTER =
  /(?<=m ?[\d.,]{1,12})s(?!ec)|(?<=M ?[\d.,]{1,12})S(?!EC)/g;

/** Rewrites "29d30m15s" and "29 deg 30 min 15 sec" with °, ' and ". */
export const replaceAngleWords = (text: string): string =>
  text
    .replace(SECOND_LETTER, '"')
    .replace(SECOND_WORD, '"')
    .replace(DEGREE_WORD, '°')
    .replace(MINUTE_WORD, "'");

/** Returns degrees, then any minutes and seconds; null if `text` is no angle. */
export const matchAngle = (text: string): number[] | null => {
  const match =
    DEGREES.exec(text) ??
    DEGREES_MINUTES.exec(text) ??
    DEGREES_MINUTES_SECONDS.exec(text);
  return match && match.slice(1).map(convertDecimal);
};

/** Converts the components from `matchAngle` to decimal degrees. */
export const sumAngle = (components: number[]): ParseResult<number> => {
  const [degrees = 0, minutes = 0, seconds = 0] = components;
  return minutes < 60 && seconds < 60
    ? acceptValue(degrees + minutes / 60 + seconds / 3600)
    : rejectInput('minutesOutOfRange');
};

const readDegrees = (text: string): ParseResult<number> => {
  const components = matchAngle(replaceAngleWords(text));
  return components ? sumAngle(components) : rejectInput('invalidAngle');
};

/** Parses a signed angle into decimal degrees. */
export const parseAngle = (text: string): ParseResult<number> =>
  parseField(text, (normalizedText) =>
    readSignedValue(normalizedText, readDegrees),
  );
