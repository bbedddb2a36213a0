import type { SessionEvent } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { recordAudit, type NewAuditEntry } from '#modules/audit/record-audit';
import { SessionCommandsService } from './session-commands.service';

function toAuditEntries(event: SessionEvent): Omit<NewAuditEntry, 'groupId' | 'targetId'>[] {
  switch (event.type) {
    case 'updated':
      return [{ action: 'session.updated', before: event.before, after: event.after }];
    case 'cancelled':
      return [{ action: 'session.cancelled' }];
    case 'finished':
      return [{ action: 'session.finished', ...(event.isAutomatic && { actorId: null }) }];
    case 'added':
      return [{ action: 'signup.added', subjectId: event.userId }];
    case 'removed':
      return [{ action: 'signup.removed', subjectId: event.userId }];
    case 'attendanceChanged': {
      const { userId, before, after } = event;
      return [{ action: 'signup.attendanceChanged', subjectId: userId, before, after }];
    }
    default:
      return [];
  }
}

@Injectable()
export class SessionAuditListener {
  constructor(commands: SessionCommandsService) {
    commands.addListener((work, { after, events }) => {
      const scope = { groupId: after.groupId, sessionId: after.id, targetId: after.id };
      return recordAudit(
        work,
        ...events.flatMap(toAuditEntries).map((entry) => ({ ...scope, ...entry })),
      );
    });
  }
}
