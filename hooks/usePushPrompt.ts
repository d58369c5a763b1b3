import { usePushRegistration, type PushRegistration } from './usePushRegistration';
import { useMemberSession } from './useSession';

interface PushPrompt extends Pick<PushRegistration, 'requestPermission'> {
  /** The user has notifications on, and the system prompt can still be shown. */
  shouldPrompt: boolean;
}

export function usePushPrompt(): PushPrompt {
  const { user } = useMemberSession();
  const { permission, requestPermission } = usePushRegistration();
  return {
    shouldPrompt: user.notificationsEnabled && permission === 'undetermined',
    requestPermission,
  };
}
