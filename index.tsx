import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/features/shell/AppRoot';
import { createBackend, initializeFirebase } from '@/firebase/sdk/createBackend';
import type { AppServices } from '@/hooks/useServices';
import { createI18n } from '@/i18n/createI18n';
import { createPushGateway } from '@/platform/createPushGateway';
import { readEnvironment } from '@/platform/environment';
import { getPhoneLocale } from '@/platform/phoneLocale';

const { firebaseOptions, settings } = readEnvironment();
const channelName = createI18n(getPhoneLocale()).t('navigation.notificationChannel');

const services: AppServices = {
  backend: createBackend(initializeFirebase(firebaseOptions)),
  pushGateway: createPushGateway(channelName),
  settings,
};

registerRootComponent(() => <AppRoot services={services} />);
