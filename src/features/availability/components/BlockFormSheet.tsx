import { createRange, type CourtBlockInput, type GstDate } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  AmountField,
  DateTimeField,
  FormField,
  SubmitButton,
  TextField,
} from '@/components/inputs';
import { Button, Sheet } from '@/components/ui';
import type { ApiResult } from '@/core/api';
import { CourtNumbersField } from '@/features/clubs/components/CourtNumbersField';
import { TimeRangeField } from '@/features/clubs/components/TimeRangeField';
import { useWorkplace } from '@/features/clubs/hooks/useWorkplace';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useGuardedClose } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';
import { blockFormSchema, toBlockFormValues, toBlockInput } from '../blockForm';
import { BlockRepeatFields } from './BlockRepeatFields';
import { ClubGroupField } from './ClubGroupField';

interface BlockFormProps {
  /** A saved block has an `id`; a draft has none. */
  block: CourtBlockInput & { id?: string };
  onClose: () => void;
}

export function BlockFormSheet({ block, onClose }: BlockFormProps): ReactNode {
  const { t } = useTranslation();
  const { id, courts } = useWorkplace();
  const createBlock = useApiCommand('createCourtBlock');
  const updateBlock = useApiCommand('updateCourtBlock');
  const [collidingDates, setCollidingDates] = useState<GstDate[]>([]);

  async function saveBlock(body: CourtBlockInput): Promise<ApiResult<'createCourtBlock'>> {
    const result = await (block.id
      ? updateBlock.send({ params: { id, blockId: block.id }, body })
      : createBlock.send({ params: { id }, body }));
    const dates = !result.ok && result.error.params?.dates;
    setCollidingDates(dates ? String(dates).split(',') : []);
    return result;
  }

  const form = useApiForm({
    schema: blockFormSchema,
    defaultValues: toBlockFormValues(block),
    send: (values) => saveBlock(toBlockInput(values)),
    onSuccess: onClose,
  });
  const [isWeekly, groupId] = useWatch({ control: form.control, name: ['isWeekly', 'groupId'] });

  function skipCollidingDates(): void {
    form.setValue('skippedDates', [...form.getValues('skippedDates'), ...collidingDates]);
    form.submit();
  }

  const closeSheet = useGuardedClose(form, onClose);
  return (
    <Sheet title={t(block.id ? 'blocks.edit' : 'blocks.add')} onClose={closeSheet}>
      <FormField form={form} name="label">
        {(field) => (
          <TextField {...field} label={t('blocks.label')} placeholder={t('blocks.labelExample')} />
        )}
      </FormField>
      <FormField form={form} name="courtNumbers">
        {(field) => (
          <CourtNumbersField
            {...field}
            label={t('clubs.courts')}
            courtNumbers={createRange(1, Math.max(courts, ...field.value))}
          />
        )}
      </FormField>
      <FormField form={form} name="date">
        {(field) => (
          <DateTimeField
            {...field}
            mode="date"
            label={t(isWeekly ? 'blocks.firstDate' : 'clubs.date')}
          />
        )}
      </FormField>
      <FormField form={form} name="times">
        {(field) => <TimeRangeField {...field} />}
      </FormField>
      <BlockRepeatFields form={form} />
      <FormField form={form} name="groupId">
        {(field) => (
          <ClubGroupField {...field} label={t('blocks.keepFor')} noneLabel={t('blocks.nobody')} />
        )}
      </FormField>
      {groupId !== null && (
        <FormField form={form} name="rateFils">
          {(field) => (
            <AmountField {...field} label={t('rates.rate')} hint={t('blocks.rateHint')} />
          )}
        </FormField>
      )}
      <SubmitButton form={form} label={t('blocks.save')} />
      {isWeekly && collidingDates.length > 0 && (
        <Button
          variant="outlined"
          label={t('blocks.skipCollisions', { count: collidingDates.length })}
          onPress={skipCollidingDates}
        />
      )}
    </Sheet>
  );
}
