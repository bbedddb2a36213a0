import {
  findSignup,
  getTripOpening,
  hasEnded,
  isActive,
  isAtOrAfter,
  isExpectedAtClub,
  type Session,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { Card, Screen } from '@/components/ui';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';
import { formatSessionTitle } from '@/features/sessions/sessionText';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { ArrivalCard } from '../components/ArrivalCard';
import { GameDayActions } from '../components/GameDayActions';
import { GuideSection } from '../components/GuideSection';
import { LeaveByCard } from '../components/LeaveByCard';
import { OwnCourtCard } from '../components/OwnCourtCard';
import { RunningLateButton } from '../components/RunningLateButton';
import { TripModeField } from '../components/TripModeField';

function TravelCards({ session }: { session: Session }): ReactNode {
  const now = useNow();
  const canReportLate = isAtOrAfter(now, getTripOpening(session)) && !hasEnded(session, now);
  return (
    <>
      <LeaveByCard session={session} />
      {canReportLate && <RunningLateButton session={session} />}
      <Card>
        <TripModeField session={session} />
      </Card>
    </>
  );
}

function GameDay({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { id: userId } = useAccount();
  const isExpected = isExpectedAtClub(session, userId);
  const hasActions = isActive(session) && !findSignup(session, userId)?.isCheckedIn;
  const when = formatSessionTitle(translator, session, useNow());
  return (
    <Screen
      title={t('gameDay.title')}
      subtitle={t('gameDay.subtitle', { when, clubName: session.club.name })}
      parentHref={`/sessions/${session.id}`}
      footer={hasActions && <GameDayActions session={session} />}
    >
      {isExpected ? <TravelCards session={session} /> : <ArrivalCard session={session} />}
      <OwnCourtCard session={session} />
      <GuideSection session={session} />
    </Screen>
  );
}

export function GameDayScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader title={t('gameDay.title')}>
      {(session) => <GameDay session={session} />}
    </SessionLoader>
  );
}
