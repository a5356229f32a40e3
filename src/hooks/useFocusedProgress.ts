import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ProgressState } from '../store/progressStore';
import { useUserStores } from './useStores';

/** Follows the progress store only while the screen is focused, so Submit renders no hidden screen. */
export function useFocusedProgress(): ProgressState {
  const { progressStore } = useUserStores();
  const [progress, setProgress] = useState(progressStore.getState);

  useFocusEffect(
    useCallback(() => {
      setProgress(progressStore.getState());
      return progressStore.subscribe(state => setProgress(state));
    }, [progressStore]),
  );
  return progress;
}
