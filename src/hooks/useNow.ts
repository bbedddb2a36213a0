import type { Instant } from '@arba/domain';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Unsubscribe } from '@/core/connection';
import { useStores } from '@/store/useStores';

const TICK_INTERVAL_MS = 10_000;

const tickListeners = new Set<(timeMs: number) => void>();
let stopTimer: Unsubscribe;

function emitTick(): void {
  const timeMs = Date.now();
  tickListeners.forEach((listener) => listener(timeMs));
}

function startTimer(): Unsubscribe {
  const timer = setInterval(emitTick, TICK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', emitTick);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

/** All listeners share one timer, so React renders a tick once however many rows show the time. */
function subscribeToTicks(listener: (timeMs: number) => void): Unsubscribe {
  if (tickListeners.size === 0) stopTimer = startTimer();
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) stopTimer();
  };
}

/** The device's own time, updated every few seconds and on returning to the foreground. */
export function useDeviceTimeMs(): number {
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);
  useEffect(() => subscribeToTicks(setDeviceTimeMs), []);
  return deviceTimeMs;
}

/** The current instant by the server's clock, updated every few seconds. */
export function useNow(): Instant {
  const clockOffsetMs = useStore(useStores().preferences, (state) => state.clockOffsetMs);
  return new Date(useDeviceTimeMs() + clockOffsetMs).toISOString();
}
