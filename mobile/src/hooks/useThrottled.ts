import { useEffect, useState } from 'react';

/** Follows `value` at once, but then at most once in each interval. */
export function useThrottled<Value>(value: Value, intervalMs: number): Value {
  const [shown, setShown] = useState({ value, isResting: false });
  if (!shown.isResting && shown.value !== value) setShown({ value, isResting: true });
  useEffect(() => {
    if (!shown.isResting) return;
    const timer = setTimeout(() => setShown({ ...shown, isResting: false }), intervalMs);
    return () => clearTimeout(timer);
  }, [shown, intervalMs]);
  return shown.value;
}
