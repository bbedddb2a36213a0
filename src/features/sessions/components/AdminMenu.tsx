import { hasStarted, isActive, isFinished, type Session } from '@arba/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Card, IconButton, ListItem, Sheet } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { CourtButtons } from './CourtButtons';

interface AdminSheetProps {
  session: Session;
  onClose: () => void;
}

function CancelButton({ session, onClose }: AdminSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const cancelSession = useApiCommand('cancelSession');

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sessions.admin.cancelTitle'),
      message: t('sessions.admin.cancelMessage'),
      confirmLabel: t('sessions.admin.cancelConfirm'),
      cancelLabel: t('sessions.admin.cancelKeep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await cancelSession.sendWithToast({ params: { id: session.id } });
    if (result.ok) onClose();
  }

  return (
    <Button
      variant="danger"
      label={t('sessions.admin.cancel')}
      isBusy={cancelSession.isPending}
      onPress={confirmCancellation}
    />
  );
}

function AdminSheet({ session, onClose }: AdminSheetProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();

  function openScreen(segment: string): void {
    onClose();
    router.push(`/sessions/${session.id}/${segment}`);
  }

  return (
    <Sheet title={t('sessions.admin.title')} onClose={onClose}>
      <Card gap="none">
        {isActive(session) && (
          <>
            <ListItem
              icon="users"
              title={t('sessions.admin.players')}
              subtitle={t('sessions.admin.playersHint')}
              onPress={() => openScreen('players')}
            />
            <ListItem
              icon="clipboard"
              title={t('rosters.paste.title')}
              subtitle={t('rosters.paste.menuHint')}
              onPress={() => openScreen('paste')}
            />
            <ListItem
              icon="edit-2"
              title={t('sessions.admin.edit')}
              subtitle={t('sessions.admin.editHint')}
              onPress={() => openScreen('edit')}
            />
          </>
        )}
        {isActive(session) && hasStarted(session, now) && (
          <ListItem
            icon="check-square"
            title={t('sessions.admin.rollCall')}
            subtitle={t('sessions.admin.rollCallHint')}
            onPress={() => openScreen('roll-call')}
          />
        )}
        {isFinished(session) && (
          <ListItem
            icon="check-square"
            title={t('sessions.admin.correct')}
            onPress={() => openScreen('roll-call')}
          />
        )}
        <ListItem
          icon="list"
          title={t('sessions.admin.audit')}
          onPress={() => openScreen('audit')}
        />
      </Card>
      {isActive(session) && <CourtButtons session={session} />}
      {isActive(session) && <CancelButton session={session} onClose={onClose} />}
    </Sheet>
  );
}

/** The header button that opens every admin tool in one sheet. */
export function AdminMenu({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="sliders"
        label={t('sessions.admin.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AdminSheet session={session} onClose={() => setIsOpen(false)} />}
    </>
  );
}
