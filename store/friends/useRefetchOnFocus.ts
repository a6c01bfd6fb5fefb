import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** Other people change social data, and a screen stays mounted under the next one. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
}
