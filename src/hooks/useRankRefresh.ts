import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRankQuery } from './queries/useRankQuery';
import { useAppStores } from './useStores';

/** Fetches the rank on focus and on reconnect, while `isEnabled` is true. */
export function useRankRefresh(isEnabled: boolean): UseQueryResult {
  const { networkStore } = useAppStores();
  const query = useRankQuery();
  const { refetch } = query;

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return;
      }
      refetch();
      return networkStore.subscribe((state, previousState) => {
        if (state.isOnline && !previousState.isOnline) {
          refetch();
        }
      });
    }, [isEnabled, networkStore, refetch]),
  );
  return query;
}
