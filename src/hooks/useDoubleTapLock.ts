import { useEffect, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/** True just after mounting, for a button that can appear under the second tap of a double tap. */
export function useDoubleTapLock(): boolean {
  const [isLocked, setIsLocked] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsLocked(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);
  return isLocked;
}
