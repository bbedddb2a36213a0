import {
  getPlayerActions,
  hasEnded,
  isActive,
  isListed,
  isSignupOpen,
  type ParsedInputOf,
  type PlayerAction,
  type Session,
  type Signup,
} from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { PagedSection, PersonItem } from '@/components/lists';
import { Button, Column } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { GuestSheet } from './GuestSheet';
import { PlaceButtons } from './PlaceButtons';
import { SignupPill } from './SignupPill';

/** A guest is checked in by an admin or the desk, not by their sponsor. */
type GuestAction = Exclude<PlayerAction, 'checkIn'>;

const REQUEST_BODIES: Record<GuestAction, ParsedInputOf<'actForGuest'>['body']> = {
  join: { type: 'join' },
  joinStandby: { type: 'join' },
  takeFreePlace: { type: 'join' },
  acceptOffer: { type: 'acceptOffer' },
  drop: { type: 'drop' },
  offer: { type: 'drop' },
  widenOffer: { type: 'drop', audience: 'group' },
  withdrawOffer: { type: 'withdrawOffer' },
};

function GuestRow({ session, signup }: { session: Session; signup: Signup }): ReactNode {
  const { t } = useTranslation();
  const actForGuest = useApiCommand('actForGuest');
  const actions = getPlayerActions(session, signup.userId, useNow());
  const params = { id: session.id, userId: signup.userId };
  return (
    <Column gap="xs" role="group" aria-label={signup.user.displayName}>
      <PersonItem person={signup.user} detail={<SignupPill signup={signup} />} />
      <PlaceButtons<GuestAction>
        isCompact
        hint={t('sessions.guests.billedToYou')}
        session={session}
        actions={actions.filter((action) => action !== 'checkIn')}
        isBusy={actForGuest.isPending}
        onAction={(action, audience) =>
          actForGuest.sendWithToast({ params, body: { audience, ...REQUEST_BODIES[action] } })
        }
      />
    </Column>
  );
}

/** The caller's own guests, and the way to bring another. */
export function GuestSection({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useAccount();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isActive(session) || session.role === 'formerMember') return null;

  const canBringGuest =
    session.rules.allowGuests && isSignupOpen(session, now) && !hasEnded(session, now);
  return (
    <>
      <PagedSection
        title={t('sessions.guests.title')}
        items={session.signups.filter((signup) => signup.sponsorId === userId && isListed(signup))}
        renderItem={(signup) => <GuestRow key={signup.userId} session={session} signup={signup} />}
      />
      {canBringGuest && (
        <Button
          variant="plain"
          icon="user-plus"
          label={t('sessions.guests.bring')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <GuestSheet session={session} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
