import type { ReactElement } from 'react';

import { PushAvailabilityNotice } from '@/features/settings/PushAvailabilityNotice';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useMemberSession } from '@/hooks/useSession';

/** Shown while the user has notifications on and this phone lacks the permission for them. */
export function MissingPushNotice(): ReactElement | null {
  const { user } = useMemberSession();
  const { permission } = usePushRegistration();
  if (!user.notificationsEnabled || permission === 'unsupported') return null;
  return <PushAvailabilityNotice />;
}
