import { roundCoordinate, type MapPoint } from '../mapPoint';

/** Whole numbers need a degree sign, or a door code such as "12 34" would be read as a point. */
const ANGLE = String.raw`[-+]?\d{1,3}(?:\.\d+ ?°?| ?°(?: ?[0-5]?\d(?:\.\d+)? ?'(?: ?[0-5]?\d(?:\.\d+)? ?")?)?)`;
const SEPARATOR = '(?: ?[,;/] ?| )';

const PAIR_FORMATS = [
  `(?<lat>${ANGLE})${SEPARATOR}(?<lng>${ANGLE})`,
  `(?<lat>${ANGLE} ?[NS])${SEPARATOR}?(?<lng>${ANGLE} ?[EW])`,
  `(?<lng>${ANGLE} ?[EW])${SEPARATOR}?(?<lat>${ANGLE} ?[NS])`,
  `(?<lat>[NS] ?${ANGLE})${SEPARATOR}?(?<lng>[EW] ?${ANGLE})`,
  `lat(?:itude)?[:= ]+(?<lat>${ANGLE})${SEPARATOR}(?:lng|lon|long|longitude)[:= ]+(?<lng>${ANGLE})`,
].map((format) => new RegExp(`^${format}$`, 'i'));

const DECIMAL_COMMA_PAIR = /^(-?\d+),(\d+)(?:[,;]? |;)(-?\d+),(\d+)$/;

function normalizeSymbols(text: string): string {
  return text
    .replace(/[()[\]]/g, '')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–]/g, '-')
    .replace(/٫/g, '.')
    .replace(/[،؛]/g, ',')
    .trim()
    .replace(DECIMAL_COMMA_PAIR, '$1.$2 $3.$4');
}

function toDegrees(angle: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = Array.from(angle.matchAll(/[\d.]+/g), Number);
  const sign = /[-SW]/i.test(angle) ? -1 : 1;
  return roundCoordinate(sign * (degrees + minutes / 60 + seconds / 3600));
}

/** Reads `text` as one pair of decimal degrees, or of degrees, minutes and seconds. */
export function readCoordinates(text: string): MapPoint | undefined {
  const pair = normalizeSymbols(text);
  const { lat, lng } = PAIR_FORMATS.map((format) => format.exec(pair)).find(Boolean)?.groups ?? {};
  return lat && lng ? { lat: toDegrees(lat), lng: toDegrees(lng) } : undefined;
}
