import { useState } from 'react';

/** The latest value that was not null, so that a sheet keeps its content while it closes. */
export function useLingering<Value>(value: Value | null): Value | null {
  const [last, setLast] = useState(value);
  if (value !== null && value !== last) setLast(value);
  return value ?? last;
}
