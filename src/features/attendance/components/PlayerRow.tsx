import { isInCheckInWindow, type Session, type Signup } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { PersonItem } from '@/components/lists';
import { Button, Icon } from '@/components/ui';
import { formatSponsor } from '@/features/sessions/sessionText';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useNow } from '@/hooks/useNow';
import { formatPersonName, joinDetails, useTranslation } from '@/i18n';
import { formatRecord } from '../attendanceText';
import { PlayerSheet } from './PlayerSheet';

export function PlayerRow({ session, signup }: { session: Session; signup: Signup }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const now = useNow();
  const checkInPlayer = useApiCommand('checkInSessionPlayer');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { user, userId } = signup;
  const canCheckIn =
    signup.status === 'confirmed' && !signup.isCheckedIn && isInCheckInWindow(session, now);
  return (
    <>
      <PersonItem
        person={user}
        subtitle={joinDetails(
          signup.status === 'offered' && t('sessions.status.offered'),
          formatSponsor(translator, session, signup),
          user.kind === 'nameOnly' && t('attendance.nameOnly'),
          signup.isRunningLate && t('sessions.seat.runningLate'),
          formatRecord(translator, session, signup),
        )}
        detail={signup.isCheckedIn && <Icon name="check-circle" color="success" />}
        action={
          canCheckIn && (
            <Button
              isCompact
              variant="outlined"
              label={t('sessions.actions.checkIn')}
              accessibilityLabel={t('attendance.checkInNamed', {
                name: formatPersonName(translator, user),
              })}
              isBusy={checkInPlayer.isPending}
              onPress={() => checkInPlayer.sendWithToast({ params: { id: session.id, userId } })}
            />
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PlayerSheet session={session} signup={signup} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
