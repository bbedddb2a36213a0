import type { Instant } from '@arba/domain';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '@/store/useStores';

const TICK_INTERVAL_MS = 10_000;

/** The device's own time, updated every few seconds and on returning to the foreground. */
export function useDeviceTimeMs(): number {
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => setDeviceTimeMs(Date.now());
    const timer = setInterval(updateTime, TICK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
    };
  }, []);
  return deviceTimeMs;
}

/** The current instant by the server's clock, updated every few seconds. */
export function useNow(): Instant {
  const clockOffsetMs = useStore(useStores().preferences, (state) => state.clockOffsetMs);
  return new Date(useDeviceTimeMs() + clockOffsetMs).toISOString();
}
