import { createContext } from 'react';

import type { Backend } from '@/firebase/backend';
import type { AppSettings } from '@/platform/environment';
import type { PushGateway } from '@/platform/pushGateway';

import { useRequiredContext } from './useRequiredContext';

/** What an entry point passes to `AppRoot`. */
export interface AppServices {
  backend: Backend;
  pushGateway: PushGateway;
  settings: AppSettings;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
