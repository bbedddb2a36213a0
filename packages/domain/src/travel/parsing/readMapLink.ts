import { roundCoordinate, type MapPoint } from '../mapPoint';

const LAT = String.raw`(?<lat>-?\d+\.\d+)`;
const LNG = String.raw`(?<lng>-?\d+\.\d+)`;
const PAIR = `${LAT},[+ ]?${LNG}`;

/** A link often holds several points, so the formats are ordered: destination, pin, viewport. */
const LINK_FORMATS = [
  `[?&](?:destination|daddr|to)=(?:ll\\.)?${PAIR}`,
  `/dir/(?:[^/@]*/)+${PAIR}/?(?:@|data=|\\?|$)`,
  `/dir/.*!1d${LNG}!2d${LAT}`,
  // Google lists the places that were viewed earlier before the selected one.
  `^.*!3d${LAT}!4d${LNG}`,
  `[?&](?:q|query|coordinate|latlng)=(?:loc:[+ ]?)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&]mlat=${LAT}&mlon=${LNG}`,
  `(?:^geo:|[?&](?:ll|center)=)${PAIR}`,
  // The viewport of a route is centred between its ends.
  `^(?!.*/dir/).*/@${PAIR}`,
  `#map=\\d+/${LAT}/${LNG}`,
].map((format) => new RegExp(format, 'i'));

/** Unlike `decodeURIComponent`, this cannot throw on a link that was cut off. */
function decodeAsciiEscapes(link: string): string {
  return link.replace(/%(?:25)?([2-7][\da-f])/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/** Reads the point of a Google, Apple, Waze, OpenStreetMap or `geo:` link. */
export function readMapLink(link: string): MapPoint | undefined {
  const decoded = decodeAsciiEscapes(link);
  const groups = LINK_FORMATS.map((format) => format.exec(decoded)).find(Boolean)?.groups;
  if (!groups) return undefined;
  return { lat: roundCoordinate(Number(groups.lat)), lng: roundCoordinate(Number(groups.lng)) };
}
