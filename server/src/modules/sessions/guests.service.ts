import { findSignup, type NewGuest, type Session } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { UserEntity } from '#modules/users/user.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { lockSession } from './session-storage';
import { SessionsService } from './sessions.service';

@Injectable()
export class GuestsService {
  constructor(private readonly sessions: SessionsService) {}

  /**
   * Inserts a user row for each of `guests` and returns their ids in the same order. An `addGuest`
   * command, or an `addPlayer` command with `sponsorId`, then gives each a signup.
   */
  async insertGuests({ db, now }: UnitOfWork, guests: NewGuest[]): Promise<string[]> {
    const users = await db.save(
      UserEntity,
      guests.map((guest) => ({ ...guest, kind: 'guest' as const, createdAt: now })),
    );
    return users.map((user) => user.id);
  }

  async addGuest(context: RequestContext<'addGuest'>): Promise<Session> {
    const guestIds = await this.insertGuests(context, [context.body]);
    const sponsorId = context.userId;
    return this.sessions.runCommands(
      context,
      ...guestIds.map((userId) => ({ type: 'addGuest' as const, userId, sponsorId })),
    );
  }

  async actForGuest(context: RequestContext<'actForGuest'>): Promise<Session> {
    const { db, params, body } = context;
    const signup = findSignup(await lockSession(db, params.id), params.userId);
    if (!signup) throw new ApiError('not_found');
    if (signup.sponsorId !== context.userId) throw new ApiError('forbidden');
    return this.sessions.runCommands(context, { ...body, userId: params.userId });
  }
}
