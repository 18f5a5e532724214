import { i18n } from '@/i18n';

import { matchAngle, sumAngle } from '../angle';
import { negateValue, SIGN } from '../number';
import {
  acceptValue,
  type ParseResult,
  rejectInput,
  rejectWithMessage,
} from '../result';

export type Axis = 'lat' | 'lon';

/** One latitude or longitude as written, before validation. */
export interface CoordinateToken {
  /** The axis that a label or hemisphere names, if any. */
  axis?: Axis;
  hemisphere?: string;
  sign?: string;
  components: number[];
  hasDegreeSymbol: boolean;
}

const AXIS_RULES = {
  lat: {
    maxDeg: 90,
    rangeKey: 'latitudeOutOfRange',
    wrongAxisKey: 'notLatitude',
  },
  lon: {
    maxDeg: 180,
    rangeKey: 'longitudeOutOfRange',
    wrongAxisKey: 'notLongitude',
  },
} as const;

const LABEL =
  /^(latitude|longitude|lat|long?|lng)\.? ?[:=]? ?| (latitude|longitude|lat|long?|lng)$/;
const HEMISPHERE = /^([nsewo]):? ?| ?([nsewo])$/;

const getLabelAxis = (label: string): Axis =>
  label.includes('lat') ? 'lat' : 'lon';

const getHemisphereAxis = (hemisphere: string): Axis =>
  hemisphere === 'n' || hemisphere === 's' ? 'lat' : 'lon';

/** Returns the text that `pattern` captures, and `text` without the match. */
const extractMatch = (
  text: string,
  pattern: RegExp,
): [capture: string | undefined, remainder: string] => [
  pattern.exec(text)?.slice(1).join(''),
  text.replace(pattern, ''),
];

/** Returns null unless the whole of `text` has the syntax of one coordinate. */
export const matchCoordinate = (text: string): CoordinateToken | null => {
  const [label, unlabelledText] = extractMatch(text, LABEL);
  const [hemisphere, signedText] = extractMatch(unlabelledText, HEMISPHERE);
  const [sign, angleText] = extractMatch(signedText, SIGN);
  const components = matchAngle(angleText);
  if (!components) return null;

  const hemisphereAxis = hemisphere ? getHemisphereAxis(hemisphere) : undefined;
  return {
    axis: label ? getLabelAxis(label) : hemisphereAxis,
    hemisphere,
    sign,
    components,
    hasDegreeSymbol: angleText.includes('°'),
  };
};

/** Validates `token` as a value on `axis` and returns its signed degrees. */
export const resolveCoordinate = (
  token: CoordinateToken,
  axis: Axis,
): ParseResult<number> => {
  const { hemisphere, sign, components } = token;
  const { maxDeg, rangeKey, wrongAxisKey } = AXIS_RULES[axis];
  const isSouthOrWest = hemisphere === 's' || hemisphere === 'w';

  if (token.axis && token.axis !== axis) return rejectInput(wrongAxisKey);
  if (hemisphere && getHemisphereAxis(hemisphere) !== axis) {
    return rejectInput(wrongAxisKey);
  }
  // O is east in German and Dutch, but west in French and Spanish.
  if (hemisphere === 'o') return rejectInput('ambiguousHemisphere');
  if (hemisphere && sign && (sign === '-') !== isSouthOrWest) {
    return rejectWithMessage(
      i18n.t('parsing.signConflict', {
        hemisphere: hemisphere.toUpperCase(),
      }),
    );
  }

  const magnitude = sumAngle(components);
  if (!magnitude.ok) return magnitude;
  if (magnitude.value > maxDeg) return rejectInput(rangeKey);
  return sign === '-' || isSouthOrWest
    ? acceptValue(negateValue(magnitude.value))
    : magnitude;
};
