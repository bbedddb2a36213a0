import type { Instant } from '@arba/domain';
import type { Stores } from './createStores';

/** A smaller change of the offset is within the error of measuring it. */
const OFFSET_TOLERANCE_MS = 2_000;

/** The current instant by the server's clock, which is right even when the device's is not. */
export function getServerNow({ preferences }: Stores): Instant {
  return new Date(Date.now() + preferences.getState().clockOffsetMs).toISOString();
}

/** What the device's clock will read when the server's reaches `instant`. */
export function toDeviceTimeMs({ preferences }: Stores, instant: Instant): number {
  return Date.parse(instant) - preferences.getState().clockOffsetMs;
}

export function recordServerTime(
  { preferences }: Stores,
  serverTime: Instant,
  sentAtMs: number,
): void {
  const oneWayMs = (Date.now() - sentAtMs) / 2;
  const clockOffsetMs = Math.round(Date.parse(serverTime) - (sentAtMs + oneWayMs));
  const driftMs = Math.abs(clockOffsetMs - preferences.getState().clockOffsetMs);
  if (driftMs > OFFSET_TOLERANCE_MS + oneWayMs) preferences.setState({ clockOffsetMs });
}
