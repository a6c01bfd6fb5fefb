import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 250;

/** Returns value once it has stopped changing, and initialValue until the first time it has. */
export function useDebouncedValue<Value>(
  value: Value,
  initialValue: Value = value,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
