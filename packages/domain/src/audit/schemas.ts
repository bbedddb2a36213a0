import { z } from 'zod';
import { idSchema, instantSchema } from '../api/schemas';
import { groupRoleSchema } from '../groups/schemas';
import { chargeSchema, chargeStatusSchema } from '../ledger/schemas';
import { rulesSchema } from '../rules/schemas';
import { sessionPlanSchema, sessionStateSchema, signupStateSchema } from '../sessions/schemas';
import { personSchema } from '../users/schemas';
import { AUDIT_ACTIONS } from './actions';

/** An entry's `before` or `after`. Which fields it has depends on the entry's action. */
const auditValuesSchema = z
  .object({
    ...chargeSchema.shape,
    ...rulesSchema.shape,
    ...sessionPlanSchema.shape,
    ...sessionStateSchema.pick({ courtNumbers: true, opensAt: true, rules: true }).shape,
    status: z.union([chargeStatusSchema, signupStateSchema.shape.status]),
    checkInAt: instantSchema.nullable(),
    name: z.string(),
    ownerId: idSchema,
    payeeId: idSchema.nullable(),
    role: groupRoleSchema,
  })
  .partial();

export const auditEntrySchema = z.object({
  id: idSchema,
  groupId: idSchema.nullable(),
  sessionId: idSchema.nullable(),
  sessionStart: instantSchema.nullable(),
  /** Null when the clock acted. */
  actorId: idSchema.nullable(),
  actor: personSchema.nullable(),
  action: z.enum(AUDIT_ACTIONS),
  targetId: idSchema,
  subjectId: idSchema.nullable(),
  before: auditValuesSchema.nullable(),
  after: auditValuesSchema.nullable(),
  at: instantSchema,
  /** The current name of each person and club that the entry refers to, by id. */
  names: z.record(z.string(), z.string()),
});

export type AuditValues = z.output<typeof auditValuesSchema>;
export type AuditEntry = z.output<typeof auditEntrySchema>;
