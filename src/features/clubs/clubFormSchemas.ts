import {
  clubDetailsSchema,
  createTextSchema,
  emailSchema,
  formatAmountInput,
  formatMapPoint,
  getClubPoint,
  mapPointTextSchema,
  normalizeLine,
  parseAmount,
  toSuccess,
  type Club,
} from '@arba/domain';
import type { z } from 'zod';

/** Dirhams as typed; blank text gives null. */
export const optionalRateSchema = createTextSchema<number | null>((text) =>
  normalizeLine(text) === '' ? toSuccess(null) : parseAmount(text),
);

export const venueFormSchema = clubDetailsSchema
  .pick({ name: true, phone: true })
  .extend({ mapPoint: mapPointTextSchema });

export const clubFormSchema = venueFormSchema.extend({
  ...clubDetailsSchema.pick({ courts: true, openingHours: true }).shape,
  contactEmail: emailSchema,
  rateFils: optionalRateSchema,
});

export function formatOptionalRate(rateFils: number | null): string {
  return rateFils === null ? '' : formatAmountInput(rateFils);
}

export function toVenueFormValues(club: Club): z.input<typeof venueFormSchema> {
  const point = getClubPoint(club);
  return { name: club.name, phone: club.phone, mapPoint: point ? formatMapPoint(point) : '' };
}

export function toClubFormValues(club: Club): z.input<typeof clubFormSchema> {
  return {
    ...toVenueFormValues(club),
    courts: club.courts,
    openingHours: club.openingHours,
    contactEmail: club.contactEmail ?? '',
    rateFils: formatOptionalRate(club.rateFils),
  };
}
