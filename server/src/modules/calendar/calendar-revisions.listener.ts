import { holdsPlace } from '@arba/domain';
import { Injectable } from '@nestjs/common';

import {
  SessionCommandsService,
  type SessionChange,
} from '#modules/sessions/session-commands.service';
import type { UnitOfWork } from '#platform/database/unit-of-work';

import { CalendarRevisionEntity } from './calendar-revision.entity';

/** Whether the session changed, or a player moved between standby and a place. */
function changesCalendarEvent({ before, after, events }: SessionChange): boolean {
  const standbyIds = new Set(
    before.signups.filter(({ status }) => status === 'standby').map(({ userId }) => userId),
  );
  return (
    events.some(({ type }) => type === 'updated' || type === 'cancelled' || type === 'demoted') ||
    after.signups.some((signup) => holdsPlace(signup) && standbyIds.has(signup.userId))
  );
}

async function incrementSequence({ db }: UnitOfWork, sessionId: string): Promise<void> {
  const revision = await db.findOneBy(CalendarRevisionEntity, { sessionId });
  const sequence = (revision?.sequence ?? 0) + 1;
  await db.upsert(CalendarRevisionEntity, { sessionId, sequence }, ['sessionId']);
}

@Injectable()
export class CalendarRevisionsListener {
  constructor(commands: SessionCommandsService) {
    commands.addListener(async (work, change) => {
      if (changesCalendarEvent(change)) await incrementSequence(work, change.after.id);
    });
  }
}
