import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Greenhouse } from '@/domain/greenhouses/types';
import { buildGreenhousePath } from '@/firebase/greenhouses';
import { getQueryData, LOADING_STATE, type QueryState } from '@/hooks/queries/queryState';
import { useGreenhouse } from '@/hooks/useGreenhouseData';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { useSwitchOrganisation } from '@/hooks/useSession';

/** `removed` means that the greenhouse was shown before it became unavailable. */
type RouteGreenhouseState = QueryState<Greenhouse> | { status: 'notFound' } | { status: 'removed' };

/**
 * A greenhouse that the member's list lacks may still exist: it was created a moment ago, or a push
 * or a link leads to another of the user's organisations. The server decides.
 */
export function useRouteGreenhouse(greenhouseId: string): RouteGreenhouseState {
  const { backend } = useServices();
  const switchOrganisation = useSwitchOrganisation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const listedState = useGreenhouse(greenhouseId);
  const greenhouse = getQueryData(listedState);
  const [missingStatus, setMissingStatus] = useState<'notFound' | 'removed' | null>(null);
  if (greenhouse !== null && missingStatus !== 'removed') setMissingStatus('removed');

  // A covered screen must not switch the organisation of the screen above it.
  const needsLookup =
    listedState.status === 'ready' && missingStatus === null && isOnline && isFocused;
  useEffect(() => {
    if (!needsLookup) return;
    return backend.subscribeToDocuments(
      buildGreenhousePath(greenhouseId),
      ({ documents: [document], isFromCache }) => {
        if (document !== undefined) switchOrganisation(document.orgId);
        else if (!isFromCache) setMissingStatus('notFound');
      },
      () => setMissingStatus('notFound'),
    );
  }, [backend, greenhouseId, needsLookup, switchOrganisation]);

  if (listedState.status !== 'ready') return listedState;
  if (greenhouse !== null) return { status: 'ready', data: greenhouse };
  if (missingStatus !== null) return { status: missingStatus };
  return isOnline ? LOADING_STATE : { status: 'error', reason: 'offline' };
}
