import { useEffect, useState } from "react";

/** The value once typing has paused, for searches that go to the server. */
export function useDebounced<Value>(
  value: Value,
  delayMs = 200,
  first = value,
): Value {
  const [settled, setSettled] = useState(first);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
