import { OperatorError } from '../errors';
import { coordinatesSchema, type Coordinates } from './coordinates';

const FORMAT_TEXT =
  'Enter the latitude, then the longitude, with decimal points, like 51.5074, -0.1278.';
const LINK_TEXT = 'That is a link. Right-click the spot on the map and copy its two numbers.';
const RANGE_TEXT =
  'The latitude comes first and is between -90 and 90. The longitude is between -180 and 180.';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const SIXTIETHS = String.raw`[0-5]?\d(?:[.,]\d+)?`;
const SEPARATOR = String.raw`(?: ?[,;/] ?| )`;

/** Each needs its fraction, because "51,5" could be one number or two. */
const DECIMAL_PAIR = new RegExp(String.raw`^([+-]?\d+[.,]\d+)°?${SEPARATOR}([+-]?\d+[.,]\d+)°?$`);
const ANGLE = `(${NUMBER}) ?(?:° ?(?:(${SIXTIETHS}) ?' ?)?(?:(${SIXTIETHS}) ?" ?)?)?`;
/** Such as `51.5074° N, 0.1278° W` or `51°30'26.6"N 0°07'40.1"W`. */
const HEMISPHERE_PAIR = new RegExp(`^${ANGLE}([NS])${SEPARATOR}?${ANGLE}([EW])$`);

/** Replaces the typographic signs of maps and encyclopedias, and drops enclosing brackets. */
function normalizeText(text: string): string {
  return text
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/[\u2032\u2019]/g, "'")
    .replace(/[\u2033\u201d]/g, '"')
    .replace(/[\s\p{Cf}]+/gu, ' ')
    .replace(/^[ (]+|[ )]+$/g, '')
    .toUpperCase();
}

function parseNumber(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseAngle([degrees, minutes, seconds, hemisphere]: (string | undefined)[]): number {
  const angle = parseNumber(degrees) + parseNumber(minutes) / 60 + parseNumber(seconds) / 3600;
  return hemisphere === 'S' || hemisphere === 'W' ? -angle : angle;
}

function parsePair(text: string): Coordinates | null {
  const decimals = DECIMAL_PAIR.exec(text);
  if (decimals) return { lat: parseNumber(decimals[1]), lng: parseNumber(decimals[2]) };
  const angles = HEMISPHERE_PAIR.exec(text);
  return angles && { lat: parseAngle(angles.slice(1, 5)), lng: parseAngle(angles.slice(5)) };
}

/** Reads pasted coordinates. Returns null for blank text, and throws an `OperatorError` if unclear. */
export function parseCoordinates(input: string): Coordinates | null {
  const text = normalizeText(input);
  if (text === '') return null;
  if (text.includes('://')) throw new OperatorError(LINK_TEXT);
  const coordinates = parsePair(text);
  if (!coordinates) throw new OperatorError(FORMAT_TEXT);
  if (!coordinatesSchema.safeParse(coordinates).success) throw new OperatorError(RANGE_TEXT);
  return coordinates;
}
