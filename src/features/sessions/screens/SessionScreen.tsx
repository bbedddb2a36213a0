import { isFinished, isListed, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';
import { LatestAnnouncement } from '@/features/announcements/components/LatestAnnouncement';
import { BookingCard } from '@/features/bookings/components/BookingCard';
import { DrawCard } from '@/features/draws/components/DrawCard';
import { DeclineInvitationButton } from '@/features/friendGames/components/DeclineInvitationButton';
import { InviteFriendsButton } from '@/features/friendGames/components/InviteFriendsButton';
import { SessionMoneyCard } from '@/features/ledger/components/SessionMoneyCard';
import { UnseenPromotions } from '@/features/inbox/components/UnseenPromotions';
import { useMarkPromotionSeen } from '@/features/inbox/hooks/useMarkPromotionSeen';
import { ChatButtons } from '@/features/rosters/components/ChatButtons';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { AdminBanners } from '../components/AdminBanners';
import { AdminMenu } from '../components/AdminMenu';
import { GuestSection } from '../components/GuestSection';
import { OwnPlaceButtons } from '../components/OwnPlaceButtons';
import { PlayerBanner } from '../components/PlayerBanner';
import { SessionCourts } from '../components/SessionCourts';
import { SessionLinks } from '../components/SessionLinks';
import { SessionLoader } from '../components/SessionLoader';
import { SessionSummary } from '../components/SessionSummary';
import { NoShowList, StandbyList } from '../components/SignupLists';
import { SplitButton } from '../components/SplitButton';
import { useOwnActions } from '../hooks/useOwnActions';
import { formatOrganiser, formatSessionTitle } from '../sessionText';

function SessionDetail({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const now = useNow();
  const hasActions = useOwnActions(session).length > 0;
  const hasPlayers = session.signups.some(isListed);
  useMarkPromotionSeen(session.id);
  return (
    <Screen
      title={formatSessionTitle(translator, session, now)}
      subtitle={formatOrganiser(translator, session)}
      parentHref="/"
      actions={session.role === 'admin' && <AdminMenu session={session} />}
      footer={
        isFinished(session) ? (
          <SplitButton session={session} />
        ) : (
          hasActions && <OwnPlaceButtons session={session} />
        )
      }
    >
      <PlayerBanner session={session} />
      {session.role === 'admin' && <AdminBanners session={session} />}
      <LatestAnnouncement audience={{ type: 'session', id: session.id }} />
      <SessionMoneyCard session={session} />
      <UnseenPromotions session={session} />
      <SessionSummary session={session} />
      <DrawCard session={session} />
      <BookingCard session={session} />
      <InviteFriendsButton session={session} />
      <DeclineInvitationButton session={session} />
      {!hasPlayers && <ChatButtons session={session} />}
      <SessionCourts session={session} />
      <StandbyList session={session} />
      <NoShowList session={session} />
      {hasPlayers && <ChatButtons session={session} />}
      <GuestSection session={session} />
      <SessionLinks session={session} />
    </Screen>
  );
}

export function SessionScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader title={t('sessions.loadingTitle')}>
      {(session) => <SessionDetail session={session} />}
    </SessionLoader>
  );
}
