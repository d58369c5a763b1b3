import { AppState } from 'react-native';

import type { EpochMs } from '@/domain/time';

/** Calls `listener` on each return from the background; iOS's `inactive` state does not count. */
export function subscribeToAppResume(listener: (backgroundMs: number) => void): () => void {
  let backgroundStartTime: EpochMs | null = null;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') backgroundStartTime ??= Date.now();
    if (state === 'active' && backgroundStartTime !== null) {
      const backgroundMs = Date.now() - backgroundStartTime;
      backgroundStartTime = null;
      listener(backgroundMs);
    }
  });
  return () => subscription.remove();
}
