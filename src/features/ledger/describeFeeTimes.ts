import {
  findSignup,
  getMinutesBetween,
  isBefore,
  toGstTime,
  type Charge,
  type Session,
  type Signup,
} from '@arba/domain';
import type { Translator } from '@/i18n';

const TOLERATED_DELAY_MIN = 2;

function describeArrival({ t }: Translator, signup: Signup): string | undefined {
  const { checkInAt: tappedAt, checkInReceivedAt: receivedAt, checkInMethod } = signup;
  if (!tappedAt || !receivedAt) return undefined;
  const isDelayed =
    checkInMethod !== 'admin' && getMinutesBetween(tappedAt, receivedAt) > TOLERATED_DELAY_MIN;
  return isDelayed
    ? t('ledger.arrivedEarlier', { tappedAt, receivedAt })
    : t('ledger.arrived', { time: toGstTime(tappedAt) });
}

function describeDrop({ t }: Translator, session: Session, signup: Signup): string | undefined {
  const { dropTappedAt: tappedAt, offeredAt: receivedAt } = signup;
  if (!receivedAt) return undefined;
  return tappedAt && isBefore(tappedAt, session.cutoff)
    ? t('ledger.droppedEarlier', { tappedAt, receivedAt })
    : t('ledger.dropped', { receivedAt });
}

/** The times behind a fee, including when the server received a tap that was delayed. */
export function describeFeeTimes(
  translator: Translator,
  session: Session,
  charge: Charge,
): string | undefined {
  const signup = findSignup(session, charge.playerId);
  if (!signup || charge.kind === 'share') return undefined;
  return charge.kind === 'late'
    ? describeArrival(translator, signup)
    : describeDrop(translator, session, signup);
}
