import { addMinutesTo, getSessionEnd, type Locale } from '@arba/domain';
import { ICalEventStatus, ICalEventTransparency, type ICalEventData } from 'ical-generator';
import { In } from 'typeorm';

import type { ClubEntity } from '#modules/clubs/club.entity';
import { SignupEntity } from '#modules/sessions/signup.entity';
import type { UserEntity } from '#modules/users/user.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';

import { CalendarRevisionEntity } from './calendar-revision.entity';
import { translateCalendar } from './calendar-strings';

const HISTORY_MIN = 60 * 24 * 60;
const MAX_EVENT_COUNT = 500;

/** Starts from the user's memberships, so that the query does not read their whole history. */
const RECENT_SESSION_IDS_SQL = `
  SELECT id FROM memberships JOIN sessions USING ("groupId")
  WHERE memberships."userId" = :userId AND sessions.start >= :since
  UNION ALL
  SELECT id FROM game_memberships JOIN sessions ON sessions.id = game_memberships."sessionId"
  WHERE game_memberships."userId" = :userId AND sessions.start >= :since`;

function loadListedSignups({ db, now }: UnitOfWork, userId: string): Promise<SignupEntity[]> {
  return db
    .createQueryBuilder(SignupEntity, 'signup')
    .innerJoinAndSelect('signup.session', 'session')
    .innerJoinAndSelect('session.club', 'club')
    .leftJoinAndSelect('session.group', 'group')
    .where('signup.userId = :userId AND signup.position > 0', { userId })
    .andWhere(`signup.sessionId IN (${RECENT_SESSION_IDS_SQL})`, {
      since: addMinutesTo(now, -HISTORY_MIN),
    })
    .orderBy('session.start')
    .limit(MAX_EVENT_COUNT)
    .getMany();
}

function getEventStatus({ session, status }: SignupEntity): ICalEventStatus {
  if (session.state === 'cancelled') return ICalEventStatus.CANCELLED;
  return status === 'standby' ? ICalEventStatus.TENTATIVE : ICalEventStatus.CONFIRMED;
}

/** The title repeats the status, which many calendar apps do not show. */
function formatEventTitle({ session, status }: SignupEntity, locale: Locale): string {
  const title = session.group
    ? translateCalendar('groupSession', locale, { groupName: session.group.name })
    : translateCalendar('friendGame', locale);
  if (session.state === 'cancelled') return translateCalendar('cancelled', locale, { title });
  return status === 'standby' ? translateCalendar('standby', locale, { title }) : title;
}

function toLocation({ name, lat, lng }: ClubEntity): ICalEventData['location'] {
  return { title: name, geo: lat === null || lng === null ? undefined : { lat, lon: lng } };
}

function toEvent(signup: SignupEntity, locale: Locale, publicUrl: string): ICalEventData {
  const { session } = signup;
  const status = getEventStatus(signup);
  const url = `${publicUrl}/sessions/${session.id}`;
  const numbers = session.courtNumbers?.join(', ');
  const isBusy = status === ICalEventStatus.CONFIRMED;
  return {
    id: session.id,
    start: session.start,
    end: getSessionEnd(session),
    summary: formatEventTitle(signup, locale),
    description: numbers ? `${translateCalendar('courts', locale, { numbers })}\n${url}` : url,
    location: toLocation(session.club),
    transparency: isBusy ? ICalEventTransparency.OPAQUE : ICalEventTransparency.TRANSPARENT,
    status,
    url,
  };
}

/** An event for each recent or coming session that has `user` on its list. */
export async function loadCalendarEvents(
  work: UnitOfWork,
  user: UserEntity,
  publicUrl: string,
): Promise<ICalEventData[]> {
  const signups = await loadListedSignups(work, user.id);
  const revisions = await work.db.findBy(CalendarRevisionEntity, {
    sessionId: In(signups.map((signup) => signup.sessionId)),
  });
  const sequences = new Map(revisions.map(({ sessionId, sequence }) => [sessionId, sequence]));
  return signups.map((signup) => ({
    ...toEvent(signup, user.locale, publicUrl),
    sequence: sequences.get(signup.sessionId) ?? 0,
    stamp: work.now,
  }));
}
