import type { UseQueryResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Tabs and covered screens stay mounted, so a stale query refetches when its screen returns. */
export function useRefetchOnFocus({
  isStale,
  refetch,
}: Pick<UseQueryResult, 'isStale' | 'refetch'>): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isStale) return;
    return navigation.addListener('focus', () => void refetch({ cancelRefetch: false }));
  }, [navigation, isStale, refetch]);
}
