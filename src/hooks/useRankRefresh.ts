import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useRankQuery } from './queries/useRankQuery';

/** Fetches the rank each time the screen gains focus, while `isEnabled` is true. */
export function useRankRefresh(isEnabled: boolean): UseQueryResult {
  const query = useRankQuery();
  const { refetch } = query;

  useFocusEffect(
    useCallback(() => {
      if (isEnabled) {
        refetch();
      }
    }, [isEnabled, refetch]),
  );
  return query;
}
