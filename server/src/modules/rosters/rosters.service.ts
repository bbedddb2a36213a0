import {
  getSponsorIndex,
  hasListChanged,
  toRosterCommand,
  type NewRosterEntry,
  type Person,
  type ResponseOf,
  type RosterEntry,
  type Session,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';

import { lockGroup } from '#modules/groups/lock-group';
import { NameOnlyPlayersService } from '#modules/name-only-players/name-only-players.service';
import { GuestsService } from '#modules/sessions/guests.service';
import { loadSession, lockSession } from '#modules/sessions/session-storage';
import { SessionEntity } from '#modules/sessions/session.entity';
import { SessionsService } from '#modules/sessions/sessions.service';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';

import { findRosterCandidates, loadRosterPeople } from './roster-people';

type PlayerIdentity = Pick<Person, 'id' | 'kind'>;

function toDetails({ displayName, level }: NewRosterEntry): Pick<Person, 'displayName' | 'level'> {
  return { displayName, level };
}

@Injectable()
export class RostersService {
  constructor(
    private readonly sessions: SessionsService,
    private readonly guests: GuestsService,
    private readonly nameOnlyPlayers: NameOnlyPlayersService,
  ) {}

  async findCandidates(
    context: RequestContext<'findRosterCandidates'>,
  ): Promise<ResponseOf<'findRosterCandidates'>> {
    const { db, params, body } = context;
    const session = await loadSession(db, params.id);
    return { candidates: await findRosterCandidates(db, session, body.names) };
  }

  async applyRoster(context: RequestContext<'applyRoster'>): Promise<Session> {
    const { db, params, body } = context;
    const { groupId } = await db.findOneByOrFail(SessionEntity, params);
    if (groupId) await lockGroup(db, groupId);
    const session = await lockSession(db, params.id);
    if (hasListChanged(session, body.reviewedList)) throw new ApiError('roster_changed');

    const knownIds = body.entries.flatMap((entry) => ('userId' in entry ? entry.userId : []));
    const knownPlayers = await loadRosterPeople(db, session, knownIds);
    const newPlayers = await this.insertNewPlayers(context);
    const entries = body.entries.map((entry) => {
      const player = 'userId' in entry ? knownPlayers.get(entry.userId) : newPlayers.get(entry);
      if (!player) throw new ApiError('not_found');
      const { id: userId, kind } = player;
      return { entry, userId, kind, needsRollCall: kind !== 'account' };
    });

    const sponsorIndexes = body.entries.flatMap((entry) => getSponsorIndex(entry) ?? []);
    if (sponsorIndexes.some((index) => entries[index]?.kind === 'guest')) {
      throw ApiError.forFields({ entries: { code: 'invalid_value' } });
    }
    return this.sessions.runCommands(context, toRosterCommand(entries));
  }

  /** Creates the name-only players and guests of the request, and returns them by entry. */
  private async insertNewPlayers(
    context: RequestContext<'applyRoster'>,
  ): Promise<Map<RosterEntry | undefined, PlayerIdentity>> {
    const newEntries = context.body.entries.filter((entry) => 'displayName' in entry);
    const memberEntries = newEntries.filter((entry) => entry.sponsorIndex === undefined);
    const guestEntries = newEntries.filter((entry) => entry.sponsorIndex !== undefined);

    const scope = { sessionId: context.params.id };
    const members = await this.nameOnlyPlayers.createPlayers(
      context,
      scope,
      memberEntries.map(toDetails),
    );
    const guestIds = await this.guests.insertGuests(context, guestEntries.map(toDetails));

    const players = new Map<RosterEntry | undefined, PlayerIdentity>();
    members.forEach((member, index) => players.set(memberEntries[index], member));
    guestIds.forEach((id, index) => players.set(guestEntries[index], { id, kind: 'guest' }));
    return players;
  }
}
