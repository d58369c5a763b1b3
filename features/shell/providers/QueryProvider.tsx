import {
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '@/domain/time';
import { QueryStore } from '@/hooks/queries/QueryStore';
import { IsOnlineContext } from '@/hooks/useIsOnline';
import { QueryStoreContext } from '@/hooks/useLiveQuery';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { subscribeToAppResume } from '@/platform/appResume';
import { subscribeToNetworkStatus } from '@/platform/networkStatus';
import { OfflineCache } from '@/platform/OfflineCache';

/** The connection survives a shorter time in the background, and reconnecting costs reads. */
const MIN_BACKGROUND_MS_FOR_REFRESH = 30 * SECOND_MS;

export function QueryProvider({
  userId,
  children,
}: PropsWithChildren<{ userId: string | null }>): ReactElement {
  const { backend } = useServices();
  const { t } = useTranslation();
  const showToast = useToast();
  const store = useMemo(() => new QueryStore(backend, new OfflineCache(userId)), [backend, userId]);
  const isServerUnreachable = useSyncExternalStore(
    store.connection.subscribe,
    store.connection.isUnreachable,
  );
  const [hasNetwork, setHasNetwork] = useState(true);

  useEffect(() => () => store.stop(), [store]);

  useEffect(
    () =>
      store.subscribeToFailures((reason) =>
        showToast({ kind: 'error', message: t(`errors.${reason}`) }),
      ),
    [store, showToast, t],
  );

  useEffect(() => {
    let wasConnected = true;
    return subscribeToNetworkStatus((isConnected) => {
      // On a phone the SDK is not told about the network, and would back off for up to a minute.
      if (isConnected && !wasConnected) void store.refresh();
      wasConnected = isConnected;
      setHasNetwork(isConnected);
    });
  }, [store]);

  useEffect(
    () =>
      subscribeToAppResume((backgroundMs) => {
        if (backgroundMs >= MIN_BACKGROUND_MS_FOR_REFRESH) void store.refresh();
      }),
    [store],
  );

  return (
    <QueryStoreContext value={store}>
      <IsOnlineContext value={hasNetwork && !isServerUnreachable}>{children}</IsOnlineContext>
    </QueryStoreContext>
  );
}
