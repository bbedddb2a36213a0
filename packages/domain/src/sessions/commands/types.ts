import type { Decision, Refusal } from '../../api/refusal';
import type { Instant } from '../../common';
import type {
  AttendanceMark,
  CheckInMethod,
  OfferAudience,
  SessionPlan,
  SessionState,
  SignupState,
} from '../schemas';

export type SessionChanges = Partial<
  SessionPlan & Pick<SessionState, 'courtNumbers' | 'rules' | 'opensAt'>
>;

/** One entry of the list that `replaceList` sets. `sponsorId` is given for a new guest. */
export interface ListedPlayer {
  userId: string;
  isStandby: boolean;
  needsRollCall: boolean;
  sponsorId?: string;
}

export type SessionCommand =
  | { type: 'join'; userId: string }
  | { type: 'addGuest'; userId: string; sponsorId: string }
  | { type: 'drop'; userId: string; audience?: OfferAudience; tappedAt?: Instant }
  | { type: 'offer'; userId: string; audience?: OfferAudience; tappedAt?: Instant }
  | { type: 'acceptOffer'; userId: string }
  | { type: 'withdrawOffer'; userId: string }
  | { type: 'checkIn'; userId: string; method: CheckInMethod; tappedAt?: Instant }
  | { type: 'reportRunningLate'; userId: string }
  | { type: 'addPlayer'; userId: string; needsRollCall: boolean; sponsorId?: string }
  | { type: 'removePlayer'; userId: string }
  | { type: 'replaceList'; players: ListedPlayer[] }
  | { type: 'correctCheckIn'; userId: string; checkInAt: Instant | null }
  | { type: 'update'; changes: SessionChanges }
  | { type: 'cancel' }
  | { type: 'finish'; marks: AttendanceMark[] }
  | { type: 'correct'; marks: AttendanceMark[]; courtCostFils?: number };

export type SessionCommandOf<Type extends SessionCommand['type']> = Extract<
  SessionCommand,
  { type: Type }
>;

export type Attendance = Pick<SignupState, 'status' | 'checkInAt'>;

export type SessionEvent =
  | { type: 'opened' }
  | { type: 'locked' }
  | { type: 'moved'; previousStart: Instant }
  | { type: 'updated'; before: SessionChanges; after: SessionChanges }
  | { type: 'cancelled' }
  | { type: 'rollCallDue' }
  | { type: 'finished'; isAutomatic: boolean }
  | { type: 'corrected' }
  | { type: 'placeFreed' }
  | { type: 'promoted'; userId: string }
  | { type: 'demoted'; userId: string }
  | { type: 'added'; userId: string }
  | { type: 'removed'; userId: string }
  | { type: 'offered'; userId: string; audience: OfferAudience }
  | { type: 'offerWidened'; userId: string }
  | { type: 'offerTaken'; userId: string; takerId: string }
  | { type: 'offerExpired'; userId: string }
  | { type: 'feeReleased'; userId: string }
  | { type: 'dropReceivedLate'; userId: string }
  | { type: 'runningLate'; userId: string }
  | { type: 'checkInClaimed'; userId: string }
  | { type: 'checkInRefused'; userId: string }
  | { type: 'attendanceChanged'; userId: string; before: Attendance; after: Attendance };

/** The working copy that command handlers change. `applySessionCommands` never mutates its input. */
export interface SessionDraft {
  session: SessionState;
  events: SessionEvent[];
  now: Instant;
}

/** What a command handler returns: the refusal, or undefined when it applied the command. */
export type HandlerResult = Refusal | undefined;

export type SessionDecision = Decision<{ session: SessionState; events: SessionEvent[] }>;
