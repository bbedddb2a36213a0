import type { UnitOfWork } from '#platform/database/unit-of-work';
import { AuditEntryEntity } from './audit-entry.entity';

export type NewAuditEntry = Pick<AuditEntryEntity, 'groupId' | 'action' | 'targetId'> &
  Partial<Pick<AuditEntryEntity, 'sessionId' | 'subjectId' | 'actorId' | 'before' | 'after'>>;

/** Appends `entries`, attributed to the unit of work's actor unless an entry names its own. */
export async function recordAudit(
  { db, now, actorId }: UnitOfWork,
  ...entries: NewAuditEntry[]
): Promise<void> {
  if (entries.length === 0) return;
  await db.insert(
    AuditEntryEntity,
    entries.map((entry) => ({ actorId, at: now, ...entry })),
  );
}
