import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { AppRoot } from '@/features/shell/AppRoot';
import { createBackend, initializeFirebase } from '@/firebase/sdk/createBackend';
import type { AppServices } from '@/hooks/useServices';

import {
  EMULATOR_API_KEY,
  getAuthUrl,
  getEnvironment,
  getFunctionUrl,
  getWebUrl,
  LOOPBACK_ADDRESS,
} from './emulators/environments';
import { FakePushGateway } from './fakes/FakePushGateway';

const environment = getEnvironment(process.env.EXPO_PUBLIC_TONKLA_ENVIRONMENT);
const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_ADDRESS;
const { emulators } = environment.config;

const firebase = initializeFirebase({ apiKey: EMULATOR_API_KEY, projectId: environment.projectId });
connectAuthEmulator(firebase.auth, getAuthUrl(environment, host), { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, host, emulators.firestore.port);
connectFunctionsEmulator(firebase.functions, host, emulators.functions.port);

const services: AppServices = {
  backend: createBackend(firebase),
  pushGateway: new FakePushGateway(),
  settings: {
    deviceApiUrl: getFunctionUrl(environment, 'handleDeviceRequest', host),
    websiteUrl: getWebUrl(environment, host),
  },
};

registerRootComponent(() => <AppRoot services={services} />);
