import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Speaks each new `message` through VoiceOver or TalkBack. The call does nothing on the web, where
 * the caller's `role="alert"` has the same effect.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
