import { findSignup, isFinished, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { Pill, Row } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { usePendingEntries } from '@/hooks/useOutbox';
import { useTranslation } from '@/i18n';
import { SignupPill } from './SignupPill';

function StatePill({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const signup = findSignup(session, useAccount().id);
  if (session.state === 'cancelled') {
    return <Pill tone="danger" label={t('sessions.status.cancelled')} />;
  }
  if (isFinished(session)) return <Pill label={t('sessions.status.finished')} />;
  return signup && <SignupPill signup={signup} />;
}

/** The caller's status in a session, and whether an action of theirs is still in the outbox. */
export function SessionStatus({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const isPending = usePendingEntries(session.id).length > 0;
  return (
    <Row wrap gap="xs" aria-live="polite">
      <StatePill session={session} />
      {isPending && <Pill tone="warning" icon="clock" label={t('sessions.status.pending')} />}
    </Row>
  );
}
