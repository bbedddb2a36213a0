import type { Club } from '@arba/domain';
import type { ReactNode } from 'react';
import { FormField, MapPointField, SubmitButton, TextField } from '@/components/inputs';
import { Sheet } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useGuardedClose } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';
import { toVenueFormValues, venueFormSchema } from '../clubFormSchemas';
import { useSaveClub } from '../hooks/useSaveClub';

interface VenueSheetProps {
  /** The venue to edit; without it the form adds one. */
  venue?: Club;
  initialName?: string;
  onSaved: (clubId: string) => void;
  onClose: () => void;
}

export function VenueSheet({
  venue,
  initialName = '',
  onSaved,
  onClose,
}: VenueSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: venueFormSchema,
    defaultValues: venue
      ? toVenueFormValues(venue)
      : { name: initialName, phone: '', mapPoint: '' },
    send: useSaveClub('message', venue),
    onSuccess: (club) => onSaved(club.id),
  });
  const closeSheet = useGuardedClose(form, onClose);
  return (
    <Sheet
      title={t(venue ? 'messageBooking.editVenue' : 'clubPicker.addVenue')}
      onClose={closeSheet}
    >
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
    </Sheet>
  );
}
