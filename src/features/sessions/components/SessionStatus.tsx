import { findSignup, formatOrdinal, isFinished, type Session, type Signup } from '@arba/domain';
import type { ReactNode } from 'react';
import { Pill, Row } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { usePendingEntries } from '@/hooks/useSession';
import { useTranslation } from '@/i18n';

export function SignupPill({ signup }: { signup: Signup }): ReactNode {
  const { t, locale } = useTranslation();
  const isOwn = signup.userId === useAccount().id;
  switch (signup.status) {
    case 'confirmed':
      return signup.isCheckedIn ? (
        <Pill tone="success" icon="map-pin" label={t('sessions.status.checkedIn')} />
      ) : (
        <Pill
          tone="success"
          icon="check"
          label={t(isOwn ? 'sessions.status.ownConfirmed' : 'sessions.status.confirmed')}
        />
      );
    case 'standby': {
      const position = formatOrdinal(signup.position, locale);
      return <Pill tone="info" label={t('sessions.status.standby', { position })} />;
    }
    case 'offered':
      return <Pill tone="warning" label={t('sessions.status.offered')} />;
    case 'noShow':
      return <Pill tone="danger" label={t('sessions.status.noShow')} />;
    case 'dropped':
      return signup.isReplaced && <Pill label={t('sessions.status.replaced')} />;
  }
}

function StatePill({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const signup = findSignup(session, useAccount().id);
  if (session.state === 'cancelled') {
    return <Pill tone="danger" label={t('sessions.status.cancelled')} />;
  }
  if (isFinished(session)) return <Pill label={t('sessions.status.finished')} />;
  return signup && <SignupPill signup={signup} />;
}

/** Where the caller stands in a session, and whether the server has yet to hear of it. */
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
