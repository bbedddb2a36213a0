import {
  findSignup,
  getFeeAtStakeFils,
  getMinutesBetween,
  isPastCutoff,
  toGstTime,
  type CourtPlaces,
  type Instant,
  type Session,
  type Signup,
} from '@arba/domain';
import { formatDuration, formatPersonName, formatRelativeDay, type Translator } from '@/i18n';

/** A card names this many courts that need players before it counts the rest. */
const MAX_NAMED_COURTS = 2;

/** For example "Tomorrow, 19:30". */
export function formatSessionTitle(
  translator: Translator,
  { start }: Pick<Session, 'start'>,
  now: Instant,
): string {
  const day = formatRelativeDay(translator, start, now);
  return translator.t('sessions.title', { day, time: toGstTime(start) });
}

/** Names the session under the title of one of its screens. */
export function formatSessionSubtitle({ t }: Translator, { start, club }: Session): string {
  return t('sessions.subtitle', { startAt: start, club: club.name });
}

/** The group's name, or whose friend game it is. */
export function formatOrganiser(translator: Translator, session: Session): string {
  const name = formatPersonName(translator, { displayName: session.hostName ?? '' });
  return session.groupName ?? translator.t('sessions.hostedBy', { name });
}

export function formatCutoffCountdown(
  translator: Translator,
  session: Session,
  now: Instant,
): string {
  if (isPastCutoff(session, now)) return translator.t('sessions.cutoffPassed');
  const remainingMin = Math.max(1, getMinutesBetween(now, session.cutoff));
  return translator.t('sessions.cutoffIn', { duration: formatDuration(translator, remainingMin) });
}

/** One line for each court that needs players. Of many courts, the later empty ones share a line. */
export function formatCourtNeeds({ t }: Translator, courts: CourtPlaces<Signup>[]): string[] {
  const shortCourts = courts.filter((court) => court.freeCount > 0);
  const namedCourts =
    shortCourts.length <= MAX_NAMED_COURTS
      ? shortCourts
      : shortCourts.filter((court, index) => index === 0 || court.signups.length > 0);
  const needs = namedCourts.map((court) =>
    t('sessions.courtNeeds', { court: court.courtNumber, count: court.freeCount }),
  );
  const count = shortCourts.length - namedCourts.length;
  return count > 0 ? [...needs, t('sessions.moreEmptyCourts', { count })] : needs;
}

/** What an offer costs, depending on whether someone takes it. */
export function formatOfferTerms({ t }: Translator, session: Session): string {
  const params = { feeFils: getFeeAtStakeFils(session) };
  if (params.feeFils === 0) return t('sessions.offer.noFee');
  return session.rules.offerWaivesFee
    ? t('sessions.offer.feeIfUntaken', params)
    : t('sessions.offer.feeAlways', params);
}

/** Who brought a guest; undefined for a member. */
export function formatSponsor(
  translator: Translator,
  session: Session,
  { sponsorId }: Signup,
): string | undefined {
  if (!sponsorId) return undefined;
  const sponsor = findSignup(session, sponsorId)?.user;
  return sponsor
    ? translator.t('sessions.guests.guestOf', { name: formatPersonName(translator, sponsor) })
    : translator.t('sessions.guests.guest');
}
