import {
  addDaysTo,
  addMinutesTo,
  amountTextSchema,
  formatAmountInput,
  getMinutesBetween,
  getRepeatCutoffLeadMin,
  getRepeatStart,
  gstDateSchema,
  gstTimeSchema,
  hasEnded,
  reportAs,
  sessionPlanSchema,
  toGstDate,
  toGstTime,
  toInstant,
  type Instant,
  type Session,
  type SessionPlan,
} from '@arba/domain';
import { z } from 'zod';
import type { ApiForm } from '@/hooks/useApiForm';

const sessionFormSchema = sessionPlanSchema.pick({ durationMin: true, courts: true }).extend({
  date: gstDateSchema,
  time: gstTimeSchema,
  clubId: z.string().min(1),
  courtCostFils: amountTextSchema,
  /** Minutes from the cut-off to the start, so that it moves with the start. Null follows the rules. */
  cutoffLeadMin: z
    .int()
    .refine((leadMin) => leadMin >= 0, reportAs('cutoff_after_start'))
    .nullable(),
});

export type SessionFormInput = z.input<typeof sessionFormSchema>;
type SessionFormValues = z.output<typeof sessionFormSchema>;
export type SessionForm = ApiForm<SessionFormInput, SessionFormValues>;

type PlanRequest = Omit<SessionPlan, 'cutoff'> & Partial<SessionPlan>;

export function toPlan({ date, time, cutoffLeadMin, ...plan }: SessionFormValues): PlanRequest {
  const start = toInstant(date, time);
  const cutoff = cutoffLeadMin === null ? undefined : addMinutesTo(start, -cutoffLeadMin);
  return { ...plan, start, cutoff };
}

/** The fields that differ from `original`, so that an edit keeps what others changed meanwhile. */
export function toPlanChanges(values: SessionFormValues, original: Session): Partial<SessionPlan> {
  const originalPlan = toPlan(sessionFormSchema.parse(toFormInput(original)));
  return Object.fromEntries(
    Object.entries(toPlan(values)).filter(
      ([key, value]) => value !== originalPlan[key as keyof SessionPlan],
    ),
  );
}

/** Refuses times that are over by `now`, unless an edit leaves those of `original` as they are. */
export function createSessionFormSchema(
  now: Instant,
  original?: Session,
): typeof sessionFormSchema {
  return sessionFormSchema.refine(
    (values) => {
      const { start, durationMin } = original ? toPlanChanges(values, original) : toPlan(values);
      return !(start || durationMin) || !hasEnded(toPlan(values), now);
    },
    reportAs('end_in_past', ['date']),
  );
}

export function toFormInput(session: Session): SessionFormInput {
  return {
    date: toGstDate(session.start),
    time: toGstTime(session.start),
    durationMin: session.durationMin,
    courts: session.courts,
    clubId: session.clubId,
    courtCostFils: formatAmountInput(session.courtCostFils),
    cutoffLeadMin: getMinutesBetween(session.cutoff, session.start),
  };
}

export function toRepeatFormInput(session: Session, now: Instant): SessionFormInput {
  return {
    ...toFormInput(session),
    date: toGstDate(getRepeatStart(session, now)),
    cutoffLeadMin: getRepeatCutoffLeadMin(session, now),
  };
}

export function createBlankFormInput(now: Instant): SessionFormInput {
  return {
    date: addDaysTo(toGstDate(now), 1),
    time: '19:00',
    durationMin: 90,
    courts: 1,
    clubId: '',
    courtCostFils: '',
    cutoffLeadMin: null,
  };
}
