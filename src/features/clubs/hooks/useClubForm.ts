import { DEFAULT_COURT_COUNT, type Club } from '@arba/domain';
import type { z } from 'zod';
import { useAccount } from '@/hooks/useAccount';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { clubFormSchema, toClubFormValues } from '../clubFormSchemas';
import { useSaveClub } from './useSaveClub';

export type ClubForm = ApiForm<z.input<typeof clubFormSchema>, z.output<typeof clubFormSchema>>;

/** Edits `club` or, without one, sets up a new connected club. */
export function useClubForm(club: Club | undefined, onSuccess: (club: Club) => void): ClubForm {
  const { email } = useAccount();
  const newClubValues = {
    name: '',
    phone: '',
    mapPoint: '',
    courts: DEFAULT_COURT_COUNT,
    openingHours: [],
    contactEmail: email ?? '',
    rateFils: '',
  };
  return useApiForm({
    schema: clubFormSchema,
    defaultValues: club ? toClubFormValues(club) : newClubValues,
    send: useSaveClub('app', club),
    onSuccess,
  });
}
