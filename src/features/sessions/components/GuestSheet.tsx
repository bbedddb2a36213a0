import {
  DEFAULT_LEVEL,
  MAX_LEVEL,
  MIN_LEVEL,
  guestSchema,
  levelSchema,
  type Session,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { FormField, StepperField, SubmitButton, TextField } from '@/components/inputs';
import { Sheet, Text } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useTranslation } from '@/i18n';

const guestFormSchema = guestSchema.extend({ level: levelSchema });

interface GuestSheetProps {
  session: Session;
  onClose: () => void;
}

export function GuestSheet({ session, onClose }: GuestSheetProps): ReactNode {
  const { t } = useTranslation();
  const addGuest = useApiCommand('addGuest');
  const form = useApiForm({
    schema: guestFormSchema,
    defaultValues: { displayName: '', level: DEFAULT_LEVEL },
    send: (body) => addGuest.send({ params: { id: session.id }, body }),
    onSuccess: onClose,
  });
  return (
    <Sheet title={t('sessions.guests.bring')} onClose={onClose}>
      <Text color="quiet">{t('sessions.guests.explanation')}</Text>
      <FormField form={form} name="displayName">
        {(field) => (
          <TextField {...field} label={t('sessions.guests.name')} autoCapitalize="words" />
        )}
      </FormField>
      <FormField form={form} name="level">
        {(field) => (
          <StepperField
            {...field}
            label={t('sessions.guests.level')}
            min={MIN_LEVEL}
            max={MAX_LEVEL}
          />
        )}
      </FormField>
      <SubmitButton form={form} label={t('sessions.guests.add')} />
    </Sheet>
  );
}
