import { getEarlier, toGstTime, type Session, type Signup } from '@arba/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { DateTimeField, FormField, SubmitButton } from '@/components/inputs';
import { Button, Column } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { createArrivalTimeSchema } from '../arrivalTimeSchema';

interface ArrivalFormProps {
  session: Session;
  signup: Signup;
  onSaved: () => void;
}

/** Sets, corrects or removes a player's check-in before the finish. */
export function ArrivalForm({ session, signup, onSaved }: ArrivalFormProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const toast = useToast();
  const correctCheckIn = useApiCommand('correctCheckIn');
  const params = { id: session.id, userId: signup.userId };
  const form = useApiForm({
    schema: z.object({ checkInAt: createArrivalTimeSchema(session, now) }),
    defaultValues: { checkInAt: toGstTime(signup.checkInAt ?? getEarlier(now, session.start)) },
    send: (body) => correctCheckIn.send({ params, body }),
    onSuccess: onSaved,
  });

  async function removeCheckIn(): Promise<void> {
    const result = await correctCheckIn.sendWithToast({ params, body: { checkInAt: null } });
    if (!result.ok) return;
    onSaved();
    toast.showSuccess(t('attendance.checkInRemoved'), {
      label: t('attendance.undo'),
      onPress: () =>
        correctCheckIn.sendWithToast({ params, body: { checkInAt: signup.checkInAt } }),
    });
  }

  return (
    <Column>
      <FormField form={form} name="checkInAt">
        {(field) => <DateTimeField {...field} mode="time" label={t('attendance.arrivalTime')} />}
      </FormField>
      <SubmitButton form={form} label={t('attendance.saveArrival')} />
      {signup.checkInAt ? (
        <Button variant="plain" label={t('attendance.removeCheckIn')} onPress={removeCheckIn} />
      ) : null}
    </Column>
  );
}
