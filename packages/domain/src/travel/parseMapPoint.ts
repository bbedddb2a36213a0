import { createTextSchema } from '../api/issues';
import { LIMITS, toFailure, toSuccess, type Result } from '../common';
import { normalizeDigits, normalizeLine } from '../input/normalize';
import type { travelErrors } from './errors';
import type { MapPoint } from './mapPoint';
import { readCoordinates } from './parsing/readCoordinates';
import { readMapLink } from './parsing/readMapLink';

type MapPointErrorCode = keyof typeof travelErrors;

const LINK = /\b(?:[a-z]+:\/\/|geo:|(?:[a-z]+\.)+[a-z]+\/)\S+/i;

/** These hosts redirect to the full link, and only they know where. */
const SHORT_LINK =
  /\b(?:goo\.gl\/|g\.co\/|g\.page\/|share\.google\/|maps\.apple\/p\/|waze\.com\/ul\/h|osm\.org\/go\/|bit\.ly\/)/i;

export function findLink(text: string): string | undefined {
  return LINK.exec(text)?.[0];
}

function explainMissingPoint(link: string | undefined): MapPointErrorCode {
  if (!link) return 'map_point_invalid';
  return SHORT_LINK.test(link) ? 'map_link_short' : 'map_link_without_point';
}

/** Reads typed coordinates, or a maps link on its own or inside a shared message. */
export function parseMapPoint(text: string): Result<MapPoint, MapPointErrorCode> {
  if (text.length > LIMITS.textLength) return toFailure('map_point_invalid');
  const line = normalizeDigits(normalizeLine(text));
  const link = findLink(line);
  const point = link ? readMapLink(link) : readCoordinates(line);
  if (!point) return toFailure(explainMissingPoint(link));

  const isInRange = Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180;
  return isInRange ? toSuccess(point) : toFailure('map_point_out_of_range');
}

/** An optional map point as typed in a form; blank text gives null. */
export const mapPointTextSchema = createTextSchema<MapPoint | null>((text) =>
  normalizeLine(text) === '' ? toSuccess(null) : parseMapPoint(text),
);
