import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/**
 * Refetches whenever the screen comes into focus, except as it mounts, when the query fetches by
 * itself. A screen that mounts under a linked one does refetch at its first focus.
 */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const mountingInFocus = useRef(useNavigation().isFocused());
  useFocusEffect(
    useCallback(() => {
      if (!mountingInFocus.current) refetch();
      mountingInFocus.current = false;
    }, [refetch]),
  );
}
