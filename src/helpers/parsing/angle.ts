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
// An "s" in the case of the word before it is a unit or a plural ("30m15s",
// "30 mins"). In the other case it means south ("30m15S", "33degS").
const SECOND_LETTER =
  /(?<=m(?:ins?)? ?[\d.,]{1,12} ?)s(?![a-z]{2})|(?<=M(?:INS?)? ?[\d.,]{1,12} ?)S(?![A-Z]{2})/g;
const PLURAL_LETTER = /(?<=[Dd]eg|[Mm]in|[Ss]ec)s|(?<=DEG|MIN|SEC)S/g;

/** Rewrites "29d30m15s" and "29 deg 30 min 15 sec" with °, ' and ". */
export const replaceAngleWords = (text: string): string =>
  text
    .replace(SECOND_LETTER, '"')
    .replace(PLURAL_LETTER, '')
    .replace(SECOND_WORD, '"')
    .replace(DEGREE_WORD, '°')
    .replace(MINUTE_WORD, "'");

/** Counts each "s" that `replaceAngleWords` takes as the unit of seconds. */
export const countSecondLetters = (text: string): number =>
  text.match(SECOND_LETTER)?.length ?? 0;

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
