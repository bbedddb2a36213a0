import {
  clubDetailsSchema,
  formatMapPoint,
  getClubPoint,
  mapPointTextSchema,
  type Club,
  type MapPoint,
} from '@arba/domain';
import type { z } from 'zod';

export const venueFormSchema = clubDetailsSchema
  .pick({ name: true, phone: true })
  .extend({ mapPoint: mapPointTextSchema });

export function toVenueFormValues(club: Club): z.input<typeof venueFormSchema> {
  const point = getClubPoint(club);
  return { name: club.name, phone: club.phone, mapPoint: point ? formatMapPoint(point) : '' };
}

export function toCoordinates(point: MapPoint | null): Pick<Club, 'lat' | 'lng'> {
  return point ?? { lat: null, lng: null };
}
