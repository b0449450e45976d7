import { useEffect, useState } from 'react';

/** Longer than the gap between the two taps of a double tap, and shorter than reading a question. */
const ARMING_MS = 500;

/** False for a moment after mounting. A control that has just appeared under a thumb must not take its second tap. */
export function useArmed(): boolean {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMING_MS);
    return () => clearTimeout(timer);
  }, []);
  return armed;
}
