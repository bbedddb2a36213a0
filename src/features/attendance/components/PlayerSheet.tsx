import {
  countNeededPlayers,
  getCheckInOpening,
  isAtOrAfter,
  type Session,
  type Signup,
} from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Button, Sheet, Text } from '@/components/ui';
import { NameOnlyAdminSheet } from '@/features/groups/components/NameOnlyAdminSheet';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useNow } from '@/hooks/useNow';
import { formatPersonName, useTranslation } from '@/i18n';
import { formatRecord } from '../attendanceText';
import { useAddPlayer } from '../hooks/useAddPlayer';
import { CheckInEditor } from './CheckInEditor';

interface PlayerSheetProps {
  session: Session;
  signup: Signup;
  onClose: () => void;
}

function NameOnlyButton({ session, signup }: Omit<PlayerSheetProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        icon="link"
        label={t('attendance.manageNameOnly')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NameOnlyAdminSheet
          player={signup.user}
          groupId={session.groupId}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** What an admin can do about one player before the finish. */
export function PlayerSheet({ session, signup, onClose }: PlayerSheetProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const now = useNow();
  const confirm = useConfirm();
  const addPlayer = useAddPlayer(session.id);
  const removePlayer = useApiCommand('removeSessionPlayer');
  const name = formatPersonName(translator, signup.user);
  const record = formatRecord(translator, session, signup);
  const hasOpenPlace = countNeededPlayers(session) > 0;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('attendance.removeTitle', { name }),
      message: t('attendance.removeMessage'),
      confirmLabel: t('attendance.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const params = { id: session.id, userId: signup.userId };
    if ((await removePlayer.sendWithToast({ params })).ok) onClose();
  }

  return (
    <Sheet title={name} onClose={onClose}>
      {record ? <Text color="quiet">{record}</Text> : null}
      {signup.status === 'confirmed' && isAtOrAfter(now, getCheckInOpening(session)) && (
        <CheckInEditor session={session} signup={signup} onSaved={onClose} />
      )}
      {signup.status === 'standby' && hasOpenPlace && (
        <Button label={t('attendance.givePlace')} onPress={() => addPlayer(signup.user)} />
      )}
      {signup.user.kind === 'nameOnly' && <NameOnlyButton session={session} signup={signup} />}
      <Button
        variant="danger"
        label={t('attendance.remove')}
        isBusy={removePlayer.isPending}
        onPress={confirmRemoval}
      />
    </Sheet>
  );
}
