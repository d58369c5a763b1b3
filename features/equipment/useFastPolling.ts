import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useCallable } from '@/hooks/useCallable';
import { subscribeToAppResume } from '@/platform/appResume';

/**
 * Asks the greenhouse's controllers to poll every second whenever the screen comes into view. A
 * failure is not shown, because switching still works at the normal poll interval.
 */
export function useFastPolling(greenhouseId: string, isEnabled: boolean): void {
  const { call } = useCallable('requestFastPolling', { showsErrorToast: false });

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      const requestFastPolling = (): void => void call({ greenhouseId });
      requestFastPolling();
      return subscribeToAppResume(requestFastPolling);
    }, [call, greenhouseId, isEnabled]),
  );
}
