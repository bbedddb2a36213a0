const EARTH_RADIUS_M = 6_371_000;

/** Six decimal places of a degree are about 11 cm. */
const COORDINATE_DECIMALS = 6;

export interface MapPoint {
  lat: number;
  lng: number;
}

/** A position reported by the device, which is within `accuracyM` metres of the true one. */
export interface LocationFix extends MapPoint {
  accuracyM: number;
}

export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

/** A club's map point, or null when it has no coordinates. */
export function getClubPoint({ lat, lng }: Record<'lat' | 'lng', number | null>): MapPoint | null {
  return lat === null || lng === null ? null : { lat, lng };
}

function formatCoordinate(degrees: number): string {
  return degrees.toFixed(COORDINATE_DECIMALS).replace(/0{1,5}$/, '');
}

/** For example "25.1412, 55.2263", which `parseMapPoint` reads back. */
export function formatMapPoint({ lat, lng }: MapPoint): string {
  return `${formatCoordinate(lat)}, ${formatCoordinate(lng)}`;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance in metres, by the haversine formula. */
export function getDistanceM(from: MapPoint, to: MapPoint): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
