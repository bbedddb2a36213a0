import type { Club } from '@arba/domain';
import type { ReactNode } from 'react';
import { FormField, MapPointField, SubmitButton, TextField } from '@/components/inputs';
import { useApiForm } from '@/hooks/useApiForm';
import { useTranslation } from '@/i18n';
import { toVenueFormValues, venueFormSchema } from '../clubFormSchemas';
import { useSaveClub } from '../hooks/useSaveClub';

interface VenueFormProps {
  /** The venue to edit; without it the form adds one. */
  venue?: Club;
  initialName?: string;
  onSaved: (clubId: string) => void;
}

export function VenueForm({ venue, initialName = '', onSaved }: VenueFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: venueFormSchema,
    defaultValues: venue
      ? toVenueFormValues(venue)
      : { name: initialName, phone: '', mapPoint: '' },
    send: useSaveClub('message', venue),
    onSuccess: (club) => onSaved(club.id),
  });
  return (
    <>
      <FormField form={form} name="name">
        {(field) => (
          <TextField {...field} label={t('clubPicker.venueName')} autoCapitalize="words" />
        )}
      </FormField>
      <FormField form={form} name="mapPoint">
        {(field) => <MapPointField {...field} label={t('clubPicker.mapPoint')} />}
      </FormField>
      <FormField form={form} name="phone">
        {(field) => <TextField {...field} label={t('clubPicker.phone')} inputMode="tel" />}
      </FormField>
      <SubmitButton form={form} label={t('clubPicker.saveVenue')} />
    </>
  );
}
