import type { Club } from '@arba/domain';
import type { z } from 'zod';
import type { ApiResult } from '@/core/api';
import { useApiCommand } from '@/hooks/useApiCommand';
import type { clubFormSchema, venueFormSchema } from '../clubFormSchemas';

type FormValues = z.output<typeof venueFormSchema> | z.output<typeof clubFormSchema>;

/** Returns a function that updates `club` from a form or, without one, creates a club. */
export function useSaveClub(
  bookingMode: Club['bookingMode'],
  club: Club | undefined,
): (values: FormValues) => Promise<ApiResult<'createClub'>> {
  const createClub = useApiCommand('createClub');
  const updateClub = useApiCommand('updateClub');
  return ({ mapPoint, ...details }) => {
    const body = { ...details, lat: null, lng: null, ...mapPoint };
    return club
      ? updateClub.send({ params: { id: club.id }, body })
      : createClub.send({ body: { ...body, bookingMode } });
  };
}
