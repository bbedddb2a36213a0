import type { ReactNode } from 'react';
import { AmountField, FormField, SubmitButton } from '@/components/inputs';
import { Sheet } from '@/components/ui';
import { clubFormSchema, formatOptionalRate } from '@/features/clubs/clubFormSchemas';
import { useWorkplace } from '@/features/clubs/hooks/useWorkplace';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useGuardedClose } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';

export function StandardRateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id, rateFils } = useWorkplace();
  const updateClub = useApiCommand('updateClub');
  const form = useApiForm({
    schema: clubFormSchema.pick({ rateFils: true }),
    defaultValues: { rateFils: formatOptionalRate(rateFils) },
    send: (body) => updateClub.send({ params: { id }, body }),
    onSuccess: onClose,
  });
  const closeSheet = useGuardedClose(form, onClose);
  return (
    <Sheet title={t('rates.standard')} onClose={closeSheet}>
      <FormField form={form} name="rateFils">
        {(field) => (
          <AmountField {...field} label={t('rates.standardLabel')} hint={t('rates.standardHint')} />
        )}
      </FormField>
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}
