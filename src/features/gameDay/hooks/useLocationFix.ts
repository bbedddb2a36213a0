import type { LocationFix } from '@arba/domain';
import { useEffect, useState } from 'react';
import { useServices } from '@/core/services';
import { useForegroundCount } from '@/hooks/useForegroundCount';

/** Reads a fix now and on each return to the foreground. Undefined until the first read ends. */
export function useLocationFix(isEnabled: boolean): LocationFix | null | undefined {
  const { locator } = useServices();
  const foregroundCount = useForegroundCount();
  const [fix, setFix] = useState<LocationFix | null>();

  useEffect(() => {
    if (isEnabled) void locator.readFix().then(setFix);
  }, [locator, isEnabled, foregroundCount]);
  return fix;
}
