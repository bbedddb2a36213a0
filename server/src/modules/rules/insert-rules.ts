import { randomUUID } from 'node:crypto';
import type { Rules } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { RulesEntity } from './rules.entity';

export async function insertRules(db: EntityManager, rules: Rules): Promise<RulesEntity> {
  const row: RulesEntity = { ...rules, id: randomUUID() };
  await db.insert(RulesEntity, row);
  return row;
}
