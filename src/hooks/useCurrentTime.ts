import { useFocusEffect } from '@react-navigation/native';
import { isSameMinute } from 'date-fns/isSameMinute';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 60_000;

/** The current time to the minute, refreshed on focus, on returning to the app and once a minute. */
export function useCurrentTime(): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useFocusEffect(
    useCallback(() => {
      const refreshTime = (): void => {
        const now = new Date();
        setCurrentTime(time => (isSameMinute(time, now) ? time : now));
      };
      refreshTime();
      const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', refreshTime);
      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    }, []),
  );
  return currentTime;
}
