import { useEffect, useState } from 'react';

const COOLDOWN_MS = 500;

/** A flag that stays true for a moment after `startCooldown`, to ignore a double tap. */
export function useCooldown(): { isCoolingDown: boolean; startCooldown: () => void } {
  const [isCoolingDown, setIsCoolingDown] = useState(false);

  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timer = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);
  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
