import { useEffect, useState } from 'react';

/** The last value that held still for `delay` milliseconds. Undefined until one has. */
export function useSettled<Value>(value: Value, delay: number): Value | undefined {
  const [settled, setSettled] = useState<Value>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return settled;
}
