import {useCallback, useEffect, useState} from 'react';

/** `isCoolingDown` is true for `durationMs` after a call to `startCooldown`. */
export function useCooldown(durationMs) {
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  useEffect(() => {
    if (!isCoolingDown) {
      return undefined;
    }
    const timer = setTimeout(() => setIsCoolingDown(false), durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, isCoolingDown]);
  const startCooldown = useCallback(() => setIsCoolingDown(true), []);
  return {isCoolingDown, startCooldown};
}
