import { getSessionOutcomes, isFinished } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import type { StoredSession } from '#modules/sessions/session-storage';
import { SessionOutcomeEntity } from './session-outcome.entity';

async function replaceOutcomes(db: EntityManager, session: StoredSession): Promise<void> {
  const rows = [...getSessionOutcomes(session)].map(([userId, outcome]) => ({
    sessionId: session.id,
    sessionStart: session.start,
    userId,
    outcome,
  }));
  await db.delete(SessionOutcomeEntity, { sessionId: session.id });
  if (rows.length > 0) await db.insert(SessionOutcomeEntity, rows);
}

@Injectable()
export class SessionOutcomesListener {
  constructor(commands: SessionCommandsService) {
    commands.addListener(async ({ db }, { after }) => {
      if (isFinished(after)) await replaceOutcomes(db, after);
    });
  }
}
