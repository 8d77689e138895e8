import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** The value once it has stopped changing for a moment. Undefined until it first has. */
export function useDebounced<Value>(value: Value): Value | undefined {
  const [settled, setSettled] = useState<Value>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
