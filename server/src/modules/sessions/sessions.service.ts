import {
  checkSchedule,
  completeRules,
  findSignup,
  getDefaultCutoff,
  isPastCutoff,
  type Instant,
  type ParsedInputOf,
  type Session,
  type SessionCommand,
  type SessionState,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { recordAudit } from '#modules/audit/record-audit';
import { requireVisibleClub } from '#modules/clubs/club-visibility';
import { findGroupRole } from '#modules/groups/group-access';
import { GroupEntity } from '#modules/groups/group.entity';
import { insertRules } from '#modules/rules/insert-rules';
import { RulesEntity } from '#modules/rules/rules.entity';
import { requireRole } from '#platform/access';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { JsonText } from '#platform/http/json-text';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { GameMembershipEntity } from './game-membership.entity';
import { SessionCommandsService } from './session-commands.service';
import { filterSessionMemberIds } from './session-members';
import { lockSession, toSessionColumns } from './session-storage';
import { getSessionJson, getSessionView } from './session-views';
import { SessionEntity } from './session.entity';

/** The context of a route under `/sessions/:id`. */
type SessionContext = CallerContext & { params: { id: string } };

type NewSession = ParsedInputOf<'createSession'>['body'] & { opensAt?: Instant | null };

async function resolveRules({ db }: UnitOfWork, input: NewSession): Promise<RulesEntity> {
  if (!input.groupId) return insertRules(db, completeRules(input.rules));
  const group = await db.findOneByOrFail(GroupEntity, { id: input.groupId });
  return db.findOneByOrFail(RulesEntity, { id: group.rulesId });
}

@Injectable()
export class SessionsService {
  constructor(private readonly commands: SessionCommandsService) {}

  async createSession(context: RequestContext<'createSession'>): Promise<Session> {
    const { db, userId, body } = context;
    if (body.groupId) requireRole(await findGroupRole(db, userId, body.groupId), ['admin']);
    await requireVisibleClub(db, userId, body.clubId);
    const sessionId = await this.insertSession(context, body);
    // The host of a friend game plays in it; a group session starts empty.
    if (!body.groupId)
      await this.commands.applyCommands(context, sessionId, { type: 'join', userId });
    return getSessionView(context, sessionId);
  }

  /** Returns the new session's id. Without a `groupId`, the actor hosts it as a friend game. */
  async insertSession(work: UnitOfWork, input: NewSession): Promise<string> {
    const { db, now } = work;
    const rules = await resolveRules(work, input);
    const cutoff = input.cutoff ?? getDefaultCutoff(input.start, rules.cutoffHours, now);
    const state: SessionState = {
      ...input,
      cutoff,
      rules,
      state: isPastCutoff({ cutoff }, now) ? 'locked' : 'open',
      opensAt: input.opensAt ?? null,
      courtNumbers: null,
      isRollCallDue: false,
      signups: [],
    };
    const refusal = checkSchedule(state, now);
    if (refusal) throw new ApiError(refusal.code);

    const { groupId } = input;
    const hostId = groupId ? null : work.actorId;
    const { id } = await db.save(SessionEntity, {
      ...toSessionColumns(state),
      groupId,
      hostId,
      rulesId: rules.id,
    });
    if (hostId)
      await db.insert(GameMembershipEntity, { sessionId: id, userId: hostId, role: 'admin' });
    await recordAudit(work, { groupId, sessionId: id, action: 'session.created', targetId: id });
    await this.commands.publishSession(work, { id, groupId });
    return id;
  }

  /** Applies `commands` to the route's session and answers with the result. */
  async runCommands(context: SessionContext, ...commands: SessionCommand[]): Promise<Session> {
    await this.commands.applyCommands(context, context.params.id, ...commands);
    return getSessionView(context, context.params.id);
  }

  async updateSession(context: RequestContext<'updateSession'>): Promise<Session> {
    const { db, userId, body } = context;
    if (body.clubId) await requireVisibleClub(db, userId, body.clubId);
    return this.runCommands(context, { type: 'update', changes: body });
  }

  /** The standby place is kept when the answer is `session_full`, so that error is not thrown. */
  async joinSession(context: RequestContext<'joinSession'>): Promise<JsonText<Session> | ApiError> {
    const { userId, params, body } = context;
    const session = await this.commands.applyCommands(context, params.id, { type: 'join', userId });
    const signup = findSignup(session, userId);
    const isUnexpectedStandby = body.expect === 'confirmed' && signup?.status === 'standby';
    return isUnexpectedStandby
      ? new ApiError('session_full', { position: signup.position })
      : getSessionJson(context, params.id);
  }

  /** Finishes or corrects a session, after checking that every marked person belongs to it. */
  async markAttendance(
    context: SessionContext,
    command: Extract<SessionCommand, { type: 'finish' | 'correct' }>,
  ): Promise<Session> {
    await this.requireKnownPlayers(
      context,
      command.marks.map((mark) => mark.userId),
    );
    return this.runCommands(context, command);
  }

  /** Throws 404 unless each of `userIds` has a signup in the route's session or is a member. */
  async requireKnownPlayers({ db, params }: SessionContext, userIds: string[]): Promise<void> {
    const session = await lockSession(db, params.id);
    const unlistedIds = userIds.filter((id) => !findSignup(session, id));
    if (unlistedIds.length === 0) return;
    const memberIds = await filterSessionMemberIds(db, session, unlistedIds);
    if (!unlistedIds.every((id) => memberIds.includes(id))) throw new ApiError('not_found');
  }
}
