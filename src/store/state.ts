import {
  LOCALES,
  accountSchema,
  endpoints,
  idSchema,
  instantSchema,
  offerAudienceSchema,
  type AnyInput,
  type EndpointName,
} from '@arba/domain';
import { z } from 'zod';
import type { PermissionState } from '@/core/permissions';
import type { Tone } from '@/theme';

export const authStateSchema = z.object({
  token: z.string().nullable(),
  user: accountSchema.nullable(),
});

export const revocationsStateSchema = z.object({
  /** The tokens of sign-outs that have not reached the server. Their only use is to be revoked. */
  tokens: z.array(z.string()),
});

export const preferencesStateSchema = z.object({
  look: accountSchema.shape.look,
  /** Null follows the device's language. */
  locale: z.enum(LOCALES).nullable(),
  /** The server's clock minus the device's, as last measured. */
  clockOffsetMs: z.int(),
  /** The club whose workspace this device opens, for someone who works at several. */
  workplaceId: idSchema.optional(),
  /** The player's own travel times, which replace the estimate. */
  travelMinByClubId: z.record(z.string(), z.int().optional()).default({}),
  /** Whether the app has shown the notification prompt without the user asking for it. */
  hasRequestedNotifications: z.boolean().default(false),
});

export type ApiQueryKey = [name: EndpointName, input: AnyInput, kind: 'single' | 'paged'];

const snapshotSchema = z
  .object({
    key: z.tuple([
      z.enum(Object.keys(endpoints) as EndpointName[]),
      z.custom<AnyInput>(),
      z.enum(['single', 'paged']),
    ]),
    /** The endpoint's response; of a list, the first page. */
    response: z.unknown(),
    updatedAtMs: z.number(),
  })
  .refine(({ key: [name], response }) => endpoints[name].response.safeParse(response).success);

export const snapshotsStateSchema = z.object({
  /** The account that the snapshots belong to. */
  userId: z.string().nullable(),
  /** One that no longer fits its endpoint, as after an update of the app, is left out. */
  snapshots: z
    .array(z.unknown())
    .transform((values) => values.flatMap((value) => snapshotSchema.safeParse(value).data ?? [])),
});

const outboxActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('join'), expect: z.literal('confirmed').optional() }),
  z.object({ type: z.literal('drop'), audience: offerAudienceSchema.optional() }),
  z.object({ type: z.literal('checkIn'), method: z.enum(['geofence', 'manual']) }),
]);

export const outboxEntrySchema = z.object({
  /** Sent as the Idempotency-Key on every attempt. */
  id: idSchema,
  /** Orders the entries, because a correction of the clock could reorder their `tappedAt`. */
  sequence: z.int(),
  userId: idSchema,
  sessionId: idSchema,
  tappedAt: instantSchema,
  action: outboxActionSchema,
});

const unsentMessageSchema = z.object({
  /** Also the Idempotency-Key of every attempt, so that a retry cannot post the message twice. */
  clientId: idSchema,
  text: z.string(),
});

/** What one account has typed in one booking's chat, and the server has not confirmed. */
const unsentChatSchema = z.object({
  userId: idSchema,
  requestId: idSchema,
  draft: z.string(),
  messages: z.array(unsentMessageSchema),
});

export const chatsStateSchema = z.object({ chats: z.array(unsentChatSchema) });

export type AuthState = z.output<typeof authStateSchema>;
export type RevocationsState = z.output<typeof revocationsStateSchema>;
export type PreferencesState = z.output<typeof preferencesStateSchema>;
export type Snapshot = z.output<typeof snapshotSchema>;
export type SnapshotsState = z.output<typeof snapshotsStateSchema>;
export type OutboxAction = z.output<typeof outboxActionSchema>;
export type OutboxEntry = z.output<typeof outboxEntrySchema>;
export type UnsentMessage = z.output<typeof unsentMessageSchema>;
export type UnsentChat = z.output<typeof unsentChatSchema>;
export type ChatsState = z.output<typeof chatsStateSchema>;

export interface OutboxState {
  entries: OutboxEntry[];
}

export interface Toast {
  message: string;
  tone: Tone;
  action?: { label: string; onPress: () => void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface OverlaysState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  /** The mounted overlay hosts. The last is on top, and is the one that shows overlays. */
  hostIds: string[];
}

/** Each service's permission, once it has been read. */
export type PermissionsState = Partial<Record<'locator' | 'notifications', PermissionState>>;

export interface ConnectionState {
  isOnline: boolean;
  /** Whether data on screen has waited unusually long for the server to confirm it. */
  isDelayed: boolean;
}
