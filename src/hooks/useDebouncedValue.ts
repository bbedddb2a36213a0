import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/** `value` once it has stopped changing, so that a search is not sent for every keystroke. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
