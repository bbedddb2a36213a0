import type { AuditAction } from '@arba/domain';
import type { TestEnvironment } from './testEnvironment';

/** The group's stored audit entries with `action`, oldest first. */
export async function findAuditEntries(
  { database }: Pick<TestEnvironment, 'database'>,
  groupId: string,
  action: AuditAction,
) {
  const { rows } = await database.query(
    'SELECT * FROM audit_entries WHERE "groupId" = $1 AND action = $2 ORDER BY sequence',
    [groupId, action],
  );
  return rows;
}
