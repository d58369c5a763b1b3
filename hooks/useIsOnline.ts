import { createContext, useContext } from 'react';

export const IsOnlineContext = createContext(true);

/** False without a network, and on a network that has not reached the server for 10 seconds. */
export function useIsOnline(): boolean {
  return useContext(IsOnlineContext);
}
