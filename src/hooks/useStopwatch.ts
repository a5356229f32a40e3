import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

/** Returns a function that gives the milliseconds spent in the foreground since mounting. */
export function useStopwatch(): () => number {
  const accumulatedMs = useRef(0);
  const resumedAt = useRef<number | null>(null);

  const getElapsedMs = useCallback(() => {
    const runningMs =
      resumedAt.current === null
        ? 0
        : Math.max(0, Date.now() - resumedAt.current);
    return accumulatedMs.current + runningMs;
  }, []);

  useEffect(() => {
    resumedAt.current = Date.now();
    const subscription = AppState.addEventListener('change', appState => {
      accumulatedMs.current = getElapsedMs();
      resumedAt.current = appState === 'active' ? Date.now() : null;
    });
    return () => subscription.remove();
  }, [getElapsedMs]);

  return getElapsedMs;
}
