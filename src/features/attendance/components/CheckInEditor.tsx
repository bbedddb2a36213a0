import { getEarlier, type Session, type Signup } from '@arba/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { ArrivalTimeForm } from './ArrivalTimeForm';

interface CheckInEditorProps {
  session: Session;
  signup: Signup;
  onSaved: () => void;
}

/** Sets, corrects or removes a player's check-in before the finish. */
export function CheckInEditor({ session, signup, onSaved }: CheckInEditorProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const toast = useToast();
  const correctCheckIn = useApiCommand('correctCheckIn');
  const params = { id: session.id, userId: signup.userId };

  async function removeCheckIn(): Promise<void> {
    const result = await correctCheckIn.sendWithToast({ params, body: { checkInAt: null } });
    if (!result.ok) return;
    onSaved();
    toast.showSuccess(t('attendance.checkInRemoved'), {
      label: t('common.undo'),
      onPress: () =>
        correctCheckIn.sendWithToast({ params, body: { checkInAt: signup.checkInAt } }),
    });
  }

  return (
    <>
      <ArrivalTimeForm
        session={session}
        initialCheckInAt={signup.checkInAt ?? getEarlier(now, session.start)}
        submitLabel={t('attendance.saveArrival')}
        send={(checkInAt) => correctCheckIn.send({ params, body: { checkInAt } })}
        onSuccess={onSaved}
      />
      {signup.checkInAt ? (
        <Button variant="outlined" label={t('attendance.removeCheckIn')} onPress={removeCheckIn} />
      ) : null}
    </>
  );
}
