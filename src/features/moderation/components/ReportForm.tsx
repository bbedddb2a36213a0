import { REPORT_REASONS, endpoints } from '@arba/domain';
import type { ReactNode } from 'react';
import { FormField, RadioField, SubmitButton, TextField } from '@/components/inputs';
import { Text } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';

interface ReportFormProps {
  personId: string;
  name: string;
  messageId?: string;
  onSent: () => void;
}

export function ReportForm({ personId, name, messageId, onSent }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const report = useApiCommand('reportPerson', { refreshesInBackground: true });
  const form = useApiForm({
    schema: endpoints.reportPerson.body,
    defaultValues: { reason: 'abuse', note: '', messageId },
    send: (body) => report.send({ params: { id: personId }, body }),
    onSuccess() {
      onSent();
      toast.showSuccess(t('moderation.reportSent'));
    },
  });
  const reasonOptions = REPORT_REASONS.map((value) => ({
    value,
    label: t(`moderation.reasons.${value}`),
  }));
  return (
    <>
      <Text color="quiet">{t('moderation.reportPrivacy', { name })}</Text>
      <FormField form={form} name="reason">
        {(field) => (
          <RadioField {...field} label={t('moderation.reason')} options={reasonOptions} />
        )}
      </FormField>
      <FormField form={form} name="note">
        {({ value = '', ...field }) => (
          <TextField {...field} value={value} multiline label={t('moderation.note')} />
        )}
      </FormField>
      <SubmitButton form={form} label={t('moderation.sendReport')} />
    </>
  );
}
