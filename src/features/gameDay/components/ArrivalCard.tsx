import { findSignup, toGstTime, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { Card, Text } from '@/components/ui';
import { SessionStatus } from '@/features/sessions/components/SessionStatus';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation, type TranslationKey } from '@/i18n';

const MESSAGE_KEYS: Record<Session['state'], TranslationKey> = {
  open: 'gameDay.notConfirmed',
  locked: 'gameDay.notConfirmed',
  played: 'gameDay.finished',
  settled: 'gameDay.finished',
  cancelled: 'gameDay.cancelled',
};

/** Replaces the leave-by time for a player who has arrived or is not expected. */
export function ArrivalCard({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const checkInAt = findSignup(session, useAccount().id)?.checkInAt;
  return (
    <Card>
      <SessionStatus session={session} />
      {checkInAt && session.state !== 'cancelled' ? (
        <Text variant="display">{t('gameDay.arrived', { time: toGstTime(checkInAt) })}</Text>
      ) : (
        <Text>{t(MESSAGE_KEYS[session.state])}</Text>
      )}
    </Card>
  );
}
