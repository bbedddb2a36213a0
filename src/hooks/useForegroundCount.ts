import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Counts the app's returns to the foreground, so that an effect can run again after each. */
export function useForegroundCount(): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setCount((previous) => previous + 1);
    });
    return () => subscription.remove();
  }, []);
  return count;
}
