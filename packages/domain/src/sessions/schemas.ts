import { z } from 'zod';
import { filsSchema, idSchema, instantSchema } from '../api/schemas';
import { clubSummarySchema } from '../clubs/schemas';
import { LIMITS } from '../common';
import { rulesSchema } from '../rules/schemas';
import { personSchema } from '../users/schemas';

export const offerAudienceSchema = z.enum(['standby', 'group']);
export const checkInMethodSchema = z.enum(['geofence', 'manual', 'admin', 'desk']);

/** One player's entry in a session, as the rules see it. */
export const signupStateSchema = z.object({
  userId: idSchema,
  /** The member who brought this guest and is billed for them. */
  sponsorId: idSchema.nullable(),
  /** True for name-only players and guests, who cannot check themselves in. */
  needsRollCall: z.boolean(),
  status: z.enum(['confirmed', 'standby', 'offered', 'dropped', 'noShow']),
  /** 1-based order among the place holders, or on standby; 0 for everyone else. */
  position: z.int(),
  joinedAt: instantSchema,
  /** Set when an admin's act affected the player, who may then drop free until the start. */
  mayDropFree: z.boolean(),
  offerAudience: offerAudienceSchema.nullable(),
  /** When the server received a drop after the cut-off. */
  offeredAt: instantSchema.nullable(),
  /** When the player tapped that drop, if the device reported it. */
  dropTappedAt: instantSchema.nullable(),
  /** Whether someone took the place that this player offered. */
  isReplaced: z.boolean(),
  checkInAt: instantSchema.nullable(),
  checkInReceivedAt: instantSchema.nullable(),
  checkInMethod: checkInMethodSchema.nullable(),
  /** A check-in that reached the server after the finish and waits for an admin. */
  claimedCheckInAt: instantSchema.nullable(),
  isRunningLate: z.boolean(),
});

/** The details of a session that an admin chooses and can change. */
export const sessionPlanSchema = z.object({
  clubId: idSchema,
  start: instantSchema,
  durationMin: z.int().min(LIMITS.minDurationMin).max(LIMITS.maxDurationMin),
  courts: z.int().min(1).max(LIMITS.sessionCourts),
  cutoff: instantSchema,
  courtCostFils: filsSchema,
});

/** A session as the rules see it. */
export const sessionStateSchema = sessionPlanSchema.extend({
  state: z.enum(['open', 'locked', 'played', 'settled', 'cancelled']),
  rules: rulesSchema,
  /** The club's numbers for the booked courts; null until there is a booking. */
  courtNumbers: z.array(z.int()).nullable(),
  /** When sign-up opens; null once it is open. */
  opensAt: instantSchema.nullable(),
  /** Set when the session could not finish by itself and waits for an admin's roll-call. */
  isRollCallDue: z.boolean(),
  signups: z.array(signupStateSchema),
});

/** Arrival and drop times are null unless the caller is an admin, the player or their sponsor. */
const signupSchema = signupStateSchema.extend({
  sessionId: idSchema,
  isCheckedIn: z.boolean(),
  user: personSchema,
});

export const sessionSchema = sessionStateSchema.extend({
  id: idSchema,
  /** A group session has a `groupId`; a friend game has a `hostId` instead. */
  groupId: idSchema.nullable(),
  groupName: z.string().nullable(),
  hostId: idSchema.nullable(),
  hostName: z.string().nullable(),
  club: clubSummarySchema,
  /** The caller's role. A `formerMember` keeps access to the sessions that they took part in. */
  role: z.enum(['admin', 'player', 'formerMember']),
  signups: z.array(signupSchema),
});

/** An admin's statement about one player. `excused` takes the player off the list free of charge. */
export const attendanceMarkSchema = z.object({
  userId: idSchema,
  attendance: z.enum(['present', 'noShow', 'excused']),
  /** For `present`. Without it an existing check-in is kept, and otherwise the player was on time. */
  checkInAt: instantSchema.optional(),
});

export type OfferAudience = z.output<typeof offerAudienceSchema>;
export type CheckInMethod = z.output<typeof checkInMethodSchema>;
export type SignupState = z.output<typeof signupStateSchema>;
export type SessionPlan = z.output<typeof sessionPlanSchema>;
export type SessionState = z.output<typeof sessionStateSchema>;
export type Signup = z.output<typeof signupSchema>;
export type Session = z.output<typeof sessionSchema>;
export type AttendanceMark = z.output<typeof attendanceMarkSchema>;
