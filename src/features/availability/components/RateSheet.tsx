import {
  amountTextSchema,
  clubRateSchema,
  formatAmountInput,
  type ClubRate,
  type WeeklyHours,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { AmountField, FormField, SubmitButton, SwitchField } from '@/components/inputs';
import { Button, Sheet } from '@/components/ui';
import { WeeklyHoursField } from '@/features/clubs/components/WeeklyHoursField';
import { useWorkplace } from '@/features/clubs/hooks/useWorkplace';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useGuardedClose } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { ClubGroupField } from './ClubGroupField';

const PEAK_HOURS: WeeklyHours = { weekdays: [1, 2, 3, 4, 5], from: '17:00', to: '23:00' };

const rateFormSchema = clubRateSchema
  .pick({ groupId: true, hours: true })
  .required()
  .extend({ rateFils: amountTextSchema });

/** Edits `rate` or, without one, adds a rate. */
export function RateSheet({ rate, onClose }: { rate?: ClubRate; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id } = useWorkplace();
  const toast = useToast();
  const createRate = useApiCommand('createClubRate');
  const updateRate = useApiCommand('updateClubRate');
  const deleteRate = useApiCommand('deleteClubRate');
  const form = useApiForm({
    schema: rateFormSchema,
    defaultValues: rate
      ? { ...rate, rateFils: formatAmountInput(rate.rateFils) }
      : { groupId: null, hours: null, rateFils: '' },
    send: (body) =>
      rate
        ? updateRate.send({ params: { id, rateId: rate.id }, body })
        : createRate.send({ params: { id }, body }),
    onSuccess: onClose,
  });

  async function removeRate({ id: rateId, ...body }: ClubRate): Promise<void> {
    if (!(await deleteRate.sendWithToast({ params: { id, rateId } })).ok) return;
    onClose();
    toast.showSuccess(t('rates.removed'), {
      label: t('common.undo'),
      onPress: () => createRate.sendWithToast({ params: { id }, body }),
    });
  }

  const closeSheet = useGuardedClose(form, onClose);
  return (
    <Sheet title={t(rate ? 'rates.edit' : 'rates.add')} onClose={closeSheet}>
      <FormField form={form} name="rateFils">
        {(field) => <AmountField {...field} label={t('rates.rate')} />}
      </FormField>
      <FormField form={form} name="groupId">
        {(field) => (
          <ClubGroupField {...field} label={t('rates.appliesTo')} noneLabel={t('rates.everyone')} />
        )}
      </FormField>
      <FormField form={form} name="hours">
        {({ value, onChange }) => (
          <>
            <SwitchField
              label={t('rates.certainHours')}
              value={value !== null}
              onChange={(hasHours) => onChange(hasHours ? PEAK_HOURS : null)}
            />
            {value && <WeeklyHoursField value={value} onChange={onChange} />}
          </>
        )}
      </FormField>
      <SubmitButton form={form} label={t('common.save')} />
      {rate && (
        <Button
          variant="danger"
          label={t('clubs.remove')}
          isBusy={deleteRate.isPending}
          onPress={() => removeRate(rate)}
        />
      )}
    </Sheet>
  );
}
