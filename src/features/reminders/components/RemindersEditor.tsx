import { REMINDER_OFFSET_HOURS, reminderSettingsSchema, type ReminderSchedule } from '@arba/domain';
import { useEffect, type ReactNode } from 'react';
import { FormField, SubmitButton, SwitchField, type InputProps } from '@/components/inputs';
import { Card, Screen, Section, type ScreenFrameProps } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { AlarmField } from './AlarmField';
import { DeliveryNote } from './DeliveryNote';

function OffsetsField({
  label,
  value,
  onChange,
}: InputProps<ReminderSchedule['offsetHours']>): ReactNode {
  const { t } = useTranslation();

  function setOffset(changedHours: number, isOn: boolean): void {
    onChange(
      REMINDER_OFFSET_HOURS.filter((hours) =>
        hours === changedHours ? isOn : value.includes(hours),
      ),
    );
  }

  return (
    <Section title={label}>
      <Card>
        {REMINDER_OFFSET_HOURS.map((hours) => (
          <SwitchField
            key={hours}
            label={t('reminders.hoursBefore', { count: hours })}
            value={value.includes(hours)}
            onChange={(isOn) => setOffset(hours, isOn)}
          />
        ))}
        <DeliveryNote />
      </Card>
    </Section>
  );
}

interface RemindersEditorProps {
  frame: ScreenFrameProps;
  schedule: ReminderSchedule;
}

export function RemindersEditor({ frame, schedule }: RemindersEditorProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const updateReminders = useApiCommand('updateReminders');
  const { offsetHours, alarmTime, sessions } = schedule;
  const form = useApiForm({
    schema: reminderSettingsSchema,
    defaultValues: { offsetHours, alarmTime },
    send: (body) => updateReminders.send({ body }),
    onSuccess: () => toast.showSuccess(t('reminders.saved')),
  });
  const { reset } = form;
  useDiscardGuard(form);
  // The form opens with the device's snapshot, which the server's response may replace.
  useEffect(() => reset({ offsetHours, alarmTime }), [reset, offsetHours, alarmTime]);

  return (
    <Screen {...frame} footer={<SubmitButton form={form} label={t('common.save')} />}>
      <FormField form={form} name="offsetHours">
        {(field) => <OffsetsField {...field} label={t('reminders.offsets')} />}
      </FormField>
      <FormField form={form} name="alarmTime">
        {(field) => (
          <AlarmField {...field} label={t('reminders.alarm.section')} sessions={sessions} />
        )}
      </FormField>
    </Screen>
  );
}
