import {
  gstTimeSchema,
  isValidCheckInTime,
  reportAs,
  resolveArrivalTime,
  toGstTime,
  type Instant,
  type Result,
  type Session,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { DateTimeField, FormField, SubmitButton } from '@/components/inputs';
import type { ApiFailure } from '@/core/api';
import { useApiForm } from '@/hooks/useApiForm';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';

interface ArrivalTimeFormProps<Value> {
  session: Session;
  /** Sent as it is, seconds included, unless another time is entered. */
  initialCheckInAt: Instant;
  submitLabel: string;
  send: (checkInAt: Instant) => Promise<Result<Value, ApiFailure>>;
  onSuccess: (value: Value) => void;
}

export function ArrivalTimeForm<Value>({
  session,
  initialCheckInAt,
  submitLabel,
  send,
  onSuccess,
}: ArrivalTimeFormProps<Value>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const initialTime = toGstTime(initialCheckInAt);
  const arrivalSchema = gstTimeSchema
    .transform((time) =>
      time === initialTime ? initialCheckInAt : resolveArrivalTime(session, time),
    )
    .refine(
      (checkInAt) => checkInAt === initialCheckInAt || isValidCheckInTime(session, checkInAt, now),
      reportAs('check_in_time_invalid'),
    );
  const form = useApiForm({
    schema: z.object({ checkInAt: arrivalSchema }),
    defaultValues: { checkInAt: initialTime },
    send: ({ checkInAt }) => send(checkInAt),
    onSuccess,
  });
  return (
    <>
      <FormField form={form} name="checkInAt">
        {(field) => <DateTimeField {...field} mode="time" label={t('attendance.arrivalTime')} />}
      </FormField>
      <SubmitButton form={form} label={submitLabel} />
    </>
  );
}
