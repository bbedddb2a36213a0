import { createRange, type CourtPlaces, type Signup } from '@arba/domain';
import type { ReactNode } from 'react';
import { Court, CourtSeat } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation, type Translator } from '@/i18n';

function formatCaption({ t }: Translator, signup: Signup): string {
  if (signup.status === 'offered') return t('sessions.status.offered');
  if (signup.isCheckedIn) return t('sessions.seat.arrived');
  if (signup.isRunningLate) return t('sessions.seat.runningLate');
  if (signup.sponsorId) return t('sessions.guests.guest');
  return t('sessions.level', { level: signup.user.level });
}

interface SignupCourtProps {
  court: CourtPlaces<Signup>;
  isCompact?: boolean;
}

/** One court with its players and free places. */
export function SignupCourt({ court, isCompact }: SignupCourtProps): ReactNode {
  const translator = useTranslation();
  const { id: userId } = useAccount();
  const seatCount = court.signups.length + court.freeCount;
  const seats = createRange(0, seatCount - 1).map((index) => {
    const signup = court.signups[index];
    return (
      <CourtSeat
        key={index}
        person={signup?.user ?? null}
        caption={signup && !isCompact ? formatCaption(translator, signup) : undefined}
        isCompact={isCompact}
        isHighlighted={signup?.userId === userId}
      />
    );
  });
  const sideSize = Math.ceil(seatCount / 2);
  return <Court sideA={seats.slice(0, sideSize)} sideB={seats.slice(sideSize)} />;
}
