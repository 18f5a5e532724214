import { i18n } from '@/i18n';

import { normalizeText } from '../normalize';
import { type ParseResult, rejectInput, rejectWithMessage } from '../result';
import { type Axis, matchCoordinate, resolveCoordinate } from './axis';
import { isLink, parseLink, splitWords } from './link';
import { normalizeNotation } from './notation';
import { type Coordinates, parsePair } from './pair';
import { hasAmbiguousSecondLetter } from './second-letter';

const MAX_TEXT_LENGTH = 2000;

const rejectLongText = (): ParseResult<never> =>
  rejectWithMessage(i18n.t('parsing.tooLong', { maxLength: MAX_TEXT_LENGTH }));

/** Parses a written pair, a map link, or shared text that contains one link. */
export const parseCoordinates = (text: string): ParseResult<Coordinates> => {
  if (text.length > MAX_TEXT_LENGTH) return rejectLongText();

  const words = splitWords(normalizeText(text));
  const [link, secondLink] = Array.from(new Set(words.filter(isLink)));
  if (secondLink) return rejectInput('multipleLinks');

  const pairResult = parsePair(words.filter((word) => word !== link).join(' '));
  if (!link) return pairResult;

  // A dropped pin is often shared as its coordinates beside a short link.
  const linkResult = parseLink(link);
  return !linkResult.ok && pairResult.ok ? pairResult : linkResult;
};

const parseAxis = (text: string, axis: Axis): ParseResult<number> => {
  if (text.length > MAX_TEXT_LENGTH) return rejectLongText();

  const token = matchCoordinate(normalizeNotation(text));
  if (!token) {
    return rejectInput(axis === 'lat' ? 'invalidLatitude' : 'invalidLongitude');
  }
  return axis === 'lat' && hasAmbiguousSecondLetter(text, token)
    ? rejectInput('ambiguousSecondLetter')
    : resolveCoordinate(token, axis);
};

/** Parses degrees north, from −90 to 90. */
export const parseLatitude = (text: string): ParseResult<number> =>
  parseAxis(text, 'lat');

/** Parses degrees east, from −180 to 180. */
export const parseLongitude = (text: string): ParseResult<number> =>
  parseAxis(text, 'lon');
