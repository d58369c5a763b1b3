import { createContext } from 'react';

import type { PushPermission } from '@/platform/pushGateway';

import { useRequiredContext } from './useRequiredContext';

export interface PushRegistration {
  /** Null until the system has answered. Read again on each return from the background. */
  permission: PushPermission | null;
  /** Shows the system prompt. A grant registers this phone's token. */
  requestPermission: () => Promise<PushPermission>;
  /** Removes this phone's token from the User document. */
  unregisterToken: () => Promise<void>;
}

export const PushRegistrationContext = createContext<PushRegistration | null>(null);

export function usePushRegistration(): PushRegistration {
  return useRequiredContext(PushRegistrationContext, 'PushRegistrationContext');
}
