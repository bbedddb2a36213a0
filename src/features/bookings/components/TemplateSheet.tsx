import { BOOKING_TEXT_PLACEHOLDERS, clubDetailsSchema } from '@arba/domain';
import type { ReactNode } from 'react';
import { FormField, SubmitButton, TextField } from '@/components/inputs';
import { Sheet } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useGuardedClose } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';

interface TemplateSheetProps {
  clubId: string;
  template: string;
  onClose: () => void;
}

export function TemplateSheet({ clubId, template, onClose }: TemplateSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateClub = useApiCommand('updateClub');
  const placeholders = BOOKING_TEXT_PLACEHOLDERS.map((name) => `{${name}}`).join(' ');
  const form = useApiForm({
    schema: clubDetailsSchema.pick({ messageTemplate: true }),
    defaultValues: { messageTemplate: template },
    send: (body) => updateClub.send({ params: { id: clubId }, body }),
    onSuccess: onClose,
  });
  const closeSheet = useGuardedClose(form, onClose);
  return (
    <Sheet title={t('messageBooking.editTemplate')} onClose={closeSheet}>
      <FormField form={form} name="messageTemplate">
        {(field) => (
          <TextField
            {...field}
            multiline
            label={t('messageBooking.template')}
            hint={t('messageBooking.templateHint', { placeholders })}
          />
        )}
      </FormField>
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}
