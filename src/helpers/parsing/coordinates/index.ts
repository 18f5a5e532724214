import { i18n } from '@/i18n';

import { normalizeText } from '../normalize';
import { type ParseResult, rejectInput, rejectWithMessage } from '../result';
import { isLink, parseLink, splitWords } from './link';
import { type Coordinates, parsePair } from './pair';

const MAX_TEXT_LENGTH = 2000;

/** Parses a written pair, a map link, or shared text that contains one link. */
export const parseCoordinates = (text: string): ParseResult<Coordinates> => {
  if (text.length > MAX_TEXT_LENGTH) {
    return rejectWithMessage(
      i18n.t('parsing.tooLong', { maxLength: MAX_TEXT_LENGTH }),
    );
  }

  const words = splitWords(normalizeText(text));
  const [link, secondLink] = Array.from(new Set(words.filter(isLink)));
  if (secondLink) return rejectInput('multipleLinks');

  const pairResult = parsePair(words.filter((word) => word !== link).join(' '));
  if (!link) return pairResult;

  // A dropped pin is often shared as its coordinates beside a short link.
  const linkResult = parseLink(link);
  return !linkResult.ok && pairResult.ok ? pairResult : linkResult;
};
