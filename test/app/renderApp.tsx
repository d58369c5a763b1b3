import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import type { Role } from '@/domain/permissions';
import { getMembershipId } from '@/domain/teams/types';
import { ServicesContext } from '@/hooks/useServices';
import type { PushPermission } from '@/platform/pushGateway';
import {
  buildGreenhouse,
  buildMembership,
  buildOrganisation,
  buildUser,
  NOW,
  ORG_ID,
} from '@/test/builders/organisation';

import { buildAccount } from './createFakeAuth';
import { createFakePushGateway } from './createFakePushGateway';
import { FakeBackend, type DocumentsByCollection } from './FakeBackend';
import { listRouteModules, type RouteOverrides } from './listRouteModules';
import { advanceTime, configurePhone, emitNetworkChange, type PhoneOptions } from './phone';

const TEST_SETTINGS = {
  deviceApiUrl: 'https://api.example.com/handleDeviceRequest',
  websiteUrl: 'https://app.example.com',
};

interface FakeServices {
  backend: FakeBackend;
  pushGateway: ReturnType<typeof createFakePushGateway>;
}

interface LaunchOptions extends PhoneOptions {
  routes?: RouteOverrides;
}

export interface RenderAppOptions extends LaunchOptions {
  /** Also the user's ID and the local part of the email address. Defaults to `owner`. */
  role?: Role;
  greenhouseIds?: string[];
  isSignedIn?: boolean;
  /** A collection given here replaces its default: one user, membership, organisation and greenhouse. */
  documents?: DocumentsByCollection;
  pushPermission?: PushPermission;
  /** Runs before the first render. */
  setUp?: (services: FakeServices) => void;
}

async function launchApp(url: string, fakeServices: FakeServices, options: LaunchOptions) {
  const { backend } = fakeServices;
  const services = { ...fakeServices, settings: TEST_SETTINGS };
  configurePhone(options);
  if (options.isConnected === false) backend.setIsReachable(false);

  const view = renderRouter(listRouteModules(options.routes ?? {}), {
    initialUrl: url,
    wrapper: ({ children }: PropsWithChildren) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await advanceTime(0);

  return {
    ...fakeServices,
    getPathname: () => view.getPathname(),
    getSearchParams: () => view.getSearchParams(),
    setDocuments: (documents: DocumentsByCollection) =>
      act(async () => backend.setDocuments(documents)),
    deleteDocument: (...args: Parameters<FakeBackend['deleteDocument']>) =>
      act(async () => backend.deleteDocument(...args)),
    /** False is airplane mode. */
    setIsConnected: (isConnected: boolean) =>
      act(async () => {
        backend.setIsReachable(isConnected);
        emitNetworkChange(isConnected);
      }),
    unmount: () => view.unmount(),
  };
}

/** Renders the real routes and providers at `url`, on a fake clock that starts at `NOW`. */
export async function renderApp(url: string, options: RenderAppOptions = {}) {
  const { role = 'owner', greenhouseIds = [], isSignedIn = true } = options;
  jest.useFakeTimers({ now: NOW });
  await AsyncStorage.clear();

  const account = buildAccount({ userId: role });
  const profile = { email: account.email, displayName: account.displayName };
  const membership = { id: getMembershipId(ORG_ID, role), userId: role, role, greenhouseIds };
  const services = {
    backend: new FakeBackend(),
    pushGateway: createFakePushGateway(options.pushPermission),
  };
  services.backend.auth.setAccount(isSignedIn ? account : null);
  services.backend.setDocuments({
    users: [buildUser({ id: role, ...profile })],
    memberships: [buildMembership({ ...membership, ...profile })],
    organisations: [buildOrganisation()],
    greenhouses: [buildGreenhouse()],
    ...options.documents,
  });
  options.setUp?.(services);

  const { unmount, ...app } = await launchApp(url, services, options);
  return {
    ...app,
    /** A cold start with the same storage and backend. */
    async restart(restartUrl: string, phoneOptions: PhoneOptions = {}) {
      unmount();
      await launchApp(restartUrl, services, { ...options, ...phoneOptions });
    },
  };
}
