import type { Account, AnyInput, EndpointName, Instant, Locale, OfferAudience } from '@arba/domain';
import type { Look, Tone } from '@/theme';

export interface AuthState {
  token: string | null;
  user: Account | null;
}

export interface PreferencesState {
  look: Look;
  /** Null follows the device's language. */
  locale: Locale | null;
  /** The server's clock minus the device's, as last measured. */
  clockOffsetMs: number;
}

export type ApiQueryKey = [name: EndpointName, input: AnyInput, kind: 'single' | 'paged'];

export interface SnapshotsState {
  /** The account that the snapshots belong to. */
  userId: string | null;
  snapshots: { key: ApiQueryKey; data: unknown; updatedAtMs: number }[];
}

export type OutboxAction =
  | { type: 'join'; expect?: 'confirmed' }
  | { type: 'drop'; audience?: OfferAudience }
  | { type: 'checkIn'; method: 'geofence' | 'manual' };

export interface OutboxEntry {
  /** Sent as the Idempotency-Key on every attempt. */
  id: string;
  userId: string;
  sessionId: string;
  tappedAt: Instant;
  action: OutboxAction;
}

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

export interface ConnectionState {
  isOnline: boolean;
}
