import { endpoints, type Charge } from '@arba/domain';
import type { ReactNode } from 'react';
import { FormField, SubmitButton, TextField } from '@/components/inputs';
import { Sheet, Text } from '@/components/ui';
import { isTransientFailure, type ApiResult } from '@/core/api';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useGuardedClose } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';

interface WaiveSheetProps {
  charge: Charge;
  onWaived: (charge: Charge) => void;
  onClose: () => void;
}

export function WaiveSheet({ charge, onWaived, onClose }: WaiveSheetProps): ReactNode {
  const { t } = useTranslation();
  const waiveCharge = useApiCommand('waiveCharge');
  const toast = useToast();

  /** A refusal can take the charge off the screen, and this sheet with it, so it goes in a toast. */
  async function sendWaiver(body: { reason: string }): Promise<ApiResult<'waiveCharge'>> {
    const result = await waiveCharge.send({ params: { id: charge.id }, body });
    if (!result.ok && !isTransientFailure(result.error)) {
      onClose();
      toast.showFailure(result.error);
    }
    return result;
  }

  const form = useApiForm({
    schema: endpoints.waiveCharge.body.required(),
    defaultValues: { reason: '' },
    send: sendWaiver,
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
