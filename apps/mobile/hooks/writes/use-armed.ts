import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '@/lib/device/tap-shield';

/** False for a moment after mounting. A control that has just appeared under a thumb must not take its second tap. */
export function useArmed(): boolean {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return armed;
}
