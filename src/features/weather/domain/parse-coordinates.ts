import { normalizeNumericText } from '@/infrastructure/number-input';

import { roundCoordinates, type Coordinates } from './coordinates';

export type CoordinatesParseResult =
  | Readonly<{ kind: 'parsed'; coordinates: Coordinates }>
  | Readonly<{ kind: 'invalid_format' | 'latitude_out_of_range' | 'longitude_out_of_range' }>;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
/** Captures the sign, degrees, minutes, seconds and hemisphere. */
const ANGLE = String.raw`([+-]?)(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?(?:"|''))?)?)?(?: ?([NSEW]))?`;
const ANGLE_PAIR = new RegExp(`^${ANGLE}[,;/ ]+${ANGLE}$`);
const GROUPS_PER_ANGLE = 5;

const LEADING_HEMISPHERES = /^([NSEW]) ?([^NSEW]+?)[,;/ ]*([NSEW]) ?([^NSEW]+)$/;
/** In "52,24" and "52,24,1" a comma could be a decimal mark or the separator. */
const AMBIGUOUS_COMMAS = /^[+-]?\d+,\d+(?:,\d+)?$/;

type Angle = Readonly<{ degrees: number; axis: 'lat' | 'lon' | null }>;

/** Accepts decimal degrees or degrees, minutes and seconds, with signs or hemisphere letters. */
export function parseCoordinates(text: string): CoordinatesParseResult {
  const normalizedText = normalizeCoordinateText(text);
  const match = AMBIGUOUS_COMMAS.test(normalizedText) ? null : ANGLE_PAIR.exec(normalizedText);
  const first = match && parseAngle(match.slice(1));
  const second = match && parseAngle(match.slice(1 + GROUPS_PER_ANGLE));
  if (!first || !second) return { kind: 'invalid_format' };
  if (first.axis !== null && first.axis === second.axis) return { kind: 'invalid_format' };

  const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat';
  const lat = isLongitudeFirst ? second.degrees : first.degrees;
  const lon = isLongitudeFirst ? first.degrees : second.degrees;
  if (Math.abs(lat) > 90) return { kind: 'latitude_out_of_range' };
  if (Math.abs(lon) > 180) return { kind: 'longitude_out_of_range' };
  return { kind: 'parsed', coordinates: roundCoordinates({ lat, lon }) };
}

function normalizeCoordinateText(text: string): string {
  const asciiMarksText = text.replace(/[º˚]/g, '°').replace(/[′’‘]/g, "'").replace(/[″”“]/g, '"');
  return normalizeNumericText(asciiMarksText)
    .toUpperCase()
    .replace(/[()[\]\s]+/g, ' ')
    .trim()
    .replace(/([+-]) /g, '$1')
    .replace(LEADING_HEMISPHERES, '$2$1 $4$3')
    .replace(/([NSEW])(?=\d)/g, '$1 ');
}

function parseAngle(groups: readonly (string | undefined)[]): Angle | null {
  const [sign, degreesText, minutesText, secondsText, hemisphere] = groups;
  const minutes = parseDecimal(minutesText);
  const seconds = parseDecimal(secondsText);
  const contradictsHemisphere = sign === '-' && (hemisphere === 'N' || hemisphere === 'E');
  if (minutes >= 60 || seconds >= 60 || contradictsHemisphere) return null;

  const magnitude = parseDecimal(degreesText) + minutes / 60 + seconds / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  const degrees = isNegative ? -magnitude : magnitude;
  if (hemisphere === undefined) return { degrees, axis: null };
  return { degrees, axis: hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lon' };
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}
