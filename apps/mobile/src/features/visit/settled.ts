import { useEffect, useState } from 'react';

const doubleTapMs = 500;

/** False at first, for a button that appears under the finger and must not take the second half of a double tap. */
export function useSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), doubleTapMs);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}
