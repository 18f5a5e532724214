import { replaceAngleWords } from '../angle';
import { normalizeText } from '../normalize';

const HEMISPHERE_WORD = /(?<![a-z])(?:north|south|east|west)(?![a-z])/g;
const BRACKETS = /[()[\]{}<>]/g;
/** A JSON key or string value; the quotes of 15" and 30' follow a digit. */
const QUOTED_TEXT = /(?<!\d ?)(["'])([^"']{1,60})\1/g;
const CAPTION =
  /^(?:(?:gps )?(?:coordinates|coords|location|position)|gps|@|lat(?:itude)?[ ,/]{0,3}(?:longitude|long?|lng)) ?[:=]? ?/;
/** Wikipedia's coordinates copy as three spellings with slashes between them. */
const REPEATED_SPELLINGS = /(?<=[ew]) \/ [^/]+[ew] \/ [^/]+$/;
const FINAL_PUNCTUATION = / ?[.,;]$/;

/** Reduces typed coordinates to lower-case labels, letters, numbers and symbols. */
export const normalizeNotation = (text: string): string => {
  const unwrappedText = replaceAngleWords(normalizeText(text))
    .toLowerCase()
    .replace(HEMISPHERE_WORD, (word) => word.charAt(0))
    .replace(BRACKETS, ' ')
    .replace(QUOTED_TEXT, '$2');
  return normalizeText(unwrappedText)
    .replace(CAPTION, '')
    .replace(REPEATED_SPELLINGS, '')
    .replace(FINAL_PUNCTUATION, '');
};
