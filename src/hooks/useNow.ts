import type { Instant } from '@arba/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/store/useStores';

const TICK_INTERVAL_MS = 10_000;

/** The current instant by the server's clock, updated every few seconds. */
export function useNow(): Instant {
  const clockOffsetMs = useStore(useStores().preferences, (state) => state.clockOffsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return new Date(deviceTimeMs + clockOffsetMs).toISOString();
}
