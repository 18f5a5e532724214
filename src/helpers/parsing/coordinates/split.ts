import { type CoordinateToken, matchCoordinate } from './axis';

/** One way to read a text as two coordinates. */
export interface Split {
  first: CoordinateToken;
  separator: string;
  second: CoordinateToken;
}

/** No pair is longer. Trying every separator takes quadratic time. */
const MAX_PAIR_LENGTH = 120;

/** Punctuation, a space, or the empty string beside a hemisphere letter. */
const SEPARATORS = / ?[,;/|&] ?| and | - | |(?<=[nsew])|(?=[nsew])/g;
/** Excludes a bare comma (a decimal comma?) and a dash (a minus sign?). */
const EXPLICIT_SEPARATOR = /, | ,|[;/|&]|and/;

/** Returns every division of `text` whose halves both look like a coordinate. */
export const findSplits = (text: string): Split[] => {
  if (text.length > MAX_PAIR_LENGTH) return [];

  return [...text.matchAll(SEPARATORS)].flatMap((match) => {
    const [separator] = match;
    const firstText = text.slice(0, match.index);
    // The empty match after a separator repeats that separator's split.
    if (firstText.endsWith(' ') || firstText.endsWith(',')) return [];

    const first = matchCoordinate(firstText);
    const second = matchCoordinate(text.slice(match.index + separator.length));
    return first && second ? [{ first, separator, second }] : [];
  });
};

/**
 * A space or bare comma also occurs inside a coordinate ("N 48° 30,5"), so it
 * divides only halves that both name an axis or share one notation.
 */
export const isPlausibleSplit = ({
  first,
  separator,
  second,
}: Split): boolean => {
  if (EXPLICIT_SEPARATOR.test(separator)) return true;
  if (first.axis || second.axis) return Boolean(first.axis && second.axis);
  return (
    separator !== ' - ' &&
    first.components.length === second.components.length &&
    first.hasDegreeSymbol === second.hasDegreeSymbol
  );
};
