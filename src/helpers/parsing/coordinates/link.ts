import { type ParseResult, rejectInput } from '../result';
import { normalizeNotation } from './notation';
import { type Coordinates, parsePair } from './pair';

const LINK = /\bgeo:|:\/\/|[a-z]\.[a-z]{2,6}[/?]/i;
const SCHEME_AFTER_TEXT = /(?<=(?:^| )[a-z]{1,30}:)(?=https?:)/gi;
/** The spaces in "geo: 48.5, 11.25" and "?q=48.5, 11.25". */
const SPACE_INSIDE_LINK = /(?<=geo:|(?:geo: ?|[=@])-?[\d.]{1,20},) (?=-?\d)/gi;
const ENCLOSING_PUNCTUATION = /^[("'<[]{1,3}|[)"'>\].,;!]{1,3}$/g;
const PERCENT_ESCAPES = /(?:%[\da-f]{2})+/gi;

/** Services known to put latitude first. Yandex, for one, does not. */
const LATITUDE_FIRST_SERVICE =
  /^(?:geo:|maps:|comgooglemaps:|(?:https?:\/\/)?(?:\w+\.)?(?:google|apple|openstreetmap|osm|bing|waze)\.)/i;
const SHORT_LINK =
  /\b(?:goo\.gl|g\.co|share\.google|maps\.apple(?:\.com)?\/p|(?:osm|openstreetmap)\.org\/go|binged\.it|bit\.ly)\//i;
const WHAT3WORDS_LINK = /\b(?:w3w\.co|what3words\.com)\//i;
const PLUS_CODE_LINK = /\bplus\.codes\//i;
const ROUTE_LINK = /\/dir\/|\/directions\b|[?&](?:daddr|rtp)=/i;

// In the three lists below the first matching pattern wins. Its groups hold
// latitude and longitude, either together or one each.
const PIN_PATTERNS = [
  // Google lists previously opened places before the selected one.
  /^.*!3d([^!]+)!4d([^!?&#/]+)/,
  /^(?=.*[?&]mlat=([^&#]+))(?=.*[?&]mlon=([^&#]+))/,
  /[?&]sp=point\.([^_&]+)_([^_&]+)/i,
  /[?&](?:coordinate|marker|destination|daddr|viewpoint|cbll)=([^&#]+)/,
  /[?&](?:q|query|where1)=(?:loc:|[^&#@]*@|\()?([^&#(]+)/,
  /\/maps\/(?:place|search)\/([^/?]+)/,
  /\/maps\/dir\/[^/]*\/([^/?]+)(?:\/@|\/?\?|\/?$)/,
];
const LABELLED_PATTERNS = [
  /^(?=.*[?&#]lat(?:itude)?=([^&#]+))(?=.*[?&#](?:longitude|long?|lng)=([^&#]+))/i,
];
const VIEWPORT_PATTERNS = [
  // "geo:0,0?q=…" is a search, not the position 0, 0.
  /^geo:(?![0.]+,[0.]+\?(?:.*&)?q=)([^,]+),([^,;?]+)/i,
  /[?&](?:ll|center)=([^&#]+)/,
  /\/@([^,/]+),([^,/?]+)/,
  /[#&]map=[\d.]+\/([^/]+)\/([^/&]+)/,
  /[?&]cp=([^~&]+)~([^&#]+)/,
];

/** Tells coordinates from a place name or postcode in the same parameter. */
const COORDINATE_CHARACTERS = /^[\d nsew.,;:°'"-]+$/;
const TWO_NUMBERS = /\d[^\d.-]\D{0,8}\d/;
const SINGLE_COMMA = /^([^,]+),([^,]+)$/;

/** Splits `text` so that each link is one word. */
export const splitWords = (text: string): string[] =>
  text
    .replace(SCHEME_AFTER_TEXT, ' ')
    .replace(SPACE_INSIDE_LINK, '')
    .split(' ');

export const isLink = (word: string): boolean => LINK.test(word);

const decodeEscapes = (text: string): string =>
  text.replace(PERCENT_ESCAPES, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      // Invalid UTF-8 in a place name leaves the coordinates readable.
      return escapes;
    }
  });

/** Decodes twice: a redirect or consent page encodes its target link again. */
const decodeLink = (link: string): string =>
  decodeEscapes(decodeEscapes(link)).replace(/\+/g, ' ');

const findPairText = (link: string, patterns: RegExp[]): string | undefined =>
  patterns
    .map((pattern) => pattern.exec(link)?.slice(1).join(';') ?? '')
    // Links have no decimal comma, so "48,11" is a pair.
    .map((text) => normalizeNotation(text).replace(SINGLE_COMMA, '$1;$2'))
    .find((text) => COORDINATE_CHARACTERS.test(text) && TWO_NUMBERS.test(text));

const selectPatterns = (link: string): RegExp[] => {
  if (!LATITUDE_FIRST_SERVICE.test(link)) return LABELLED_PATTERNS;
  // A route's viewport is centred between its ends, on neither of them.
  if (ROUTE_LINK.test(link)) return PIN_PATTERNS;
  return [...PIN_PATTERNS, ...LABELLED_PATTERNS, ...VIEWPORT_PATTERNS];
};

/** Parses the pin of a map link or geo: URI, or else its viewport's centre. */
export const parseLink = (text: string): ParseResult<Coordinates> => {
  const link = decodeLink(text.replace(ENCLOSING_PUNCTUATION, ''));
  const pairText = findPairText(link, selectPatterns(link));
  if (pairText) return parsePair(pairText);

  if (SHORT_LINK.test(link)) return rejectInput('shortLink');
  if (WHAT3WORDS_LINK.test(link)) return rejectInput('what3words');
  if (PLUS_CODE_LINK.test(link)) return rejectInput('plusCode');
  return rejectInput(ROUTE_LINK.test(link) ? 'routeLink' : 'unreadableLink');
};
