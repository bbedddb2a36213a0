import { newAnnouncementSchema } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { FormField, SubmitButton, TextField } from '@/components/inputs';
import { Button, Sheet } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { ANNOUNCEMENT_AUDIENCES, type AnnouncementAudience } from '../announcementAudiences';

/** The button and sheet that send an announcement. Closing the sheet keeps the draft. */
export function AnnouncementComposer({ audience }: { audience: AnnouncementAudience }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const createAnnouncement = useApiCommand(ANNOUNCEMENT_AUDIENCES[audience.type].create);
  const [status, setStatus] = useState<'closed' | 'open' | 'sent'>('closed');
  const form = useApiForm({
    schema: newAnnouncementSchema,
    defaultValues: { text: '' },
    send: (body) => createAnnouncement.send({ params: { id: audience.id }, body }),
    onSuccess: () => {
      setStatus('sent');
      toast.showSuccess(t('announcements.sent'));
    },
  });
  useDiscardGuard(form);

  function openSheet(): void {
    if (status === 'sent') form.reset();
    setStatus('open');
  }

  return (
    <>
      <Button icon="volume-2" label={t('announcements.compose')} onPress={openSheet} />
      {status === 'open' && (
        <Sheet title={t('announcements.compose')} onClose={() => setStatus('closed')}>
          <FormField form={form} name="text">
            {(field) => (
              <TextField
                {...field}
                multiline
                label={t('announcements.text')}
                hint={t(`announcements.reach.${audience.type}`)}
              />
            )}
          </FormField>
          <SubmitButton form={form} icon="send" label={t('announcements.send')} />
        </Sheet>
      )}
    </>
  );
}
