import { useEffect, useState } from 'react';

const EVERY_MS = 1500;

/** The latest answer of a dev server, or null while it gives none. */
export function usePolled<Value>(read: () => Promise<Value>): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    const poll = () => void read().then(setValue, () => setValue(null));
    poll();
    const timer = setInterval(poll, EVERY_MS);
    return () => clearInterval(timer);
  }, [read]);
  return value;
}
