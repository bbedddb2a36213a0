import { endpoints, type Charge } from '@arba/domain';
import type { ReactNode } from 'react';
import { FormField, SubmitButton, TextField } from '@/components/inputs';
import { Sheet, Text } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useGuardedClose } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';

interface WaiveSheetProps {
  charge: Charge;
  onWaived: (charge: Charge) => void;
  onClose: () => void;
}

export function WaiveSheet({ charge, onWaived, onClose }: WaiveSheetProps): ReactNode {
  const { t } = useTranslation();
  const waiveCharge = useApiCommand('waiveCharge');
  const form = useApiForm({
    schema: endpoints.waiveCharge.body.required(),
    defaultValues: { reason: '' },
    send: (body) => waiveCharge.send({ params: { id: charge.id }, body }),
    onSuccess: onWaived,
  });
  const closeSheet = useGuardedClose(form, onClose);
  return (
    <Sheet title={t(`ledger.waiver.titles.${charge.kind}`)} onClose={closeSheet}>
      <Text color="quiet">{t('ledger.waiver.message')}</Text>
      <FormField form={form} name="reason">
        {(field) => (
          <TextField
            {...field}
            label={t('ledger.waiver.reason')}
            hint={t('ledger.waiver.reasonHint')}
            enterKeyHint="done"
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
      <SubmitButton
        form={form}
        label={t('ledger.waiver.submit', { amountFils: charge.outstandingFils })}
      />
    </Sheet>
  );
}
