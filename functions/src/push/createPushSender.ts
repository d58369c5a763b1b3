import { Provider } from '@parse/node-apn';
import type { App } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';

import { createApnsSender } from './apnsSender';
import { createFcmSender } from './fcmSender';
import { createPlatformSender } from './platformSender';
import type { PushSender } from './pushSender';

/** The contents of the .p8 file of an APNs authentication key. */
const apnsKey = defineSecret('APNS_KEY');
const apnsKeyId = defineString('APNS_KEY_ID', { description: 'ID of the APNs key' });
const apnsTeamId = defineString('APNS_TEAM_ID', { description: 'Apple Developer team ID' });
const apnsBundleId = defineString('APNS_BUNDLE_ID', { description: 'Bundle ID of the iOS app' });
const apnsProduction = defineBoolean('APNS_PRODUCTION', {
  description: 'true for App Store, TestFlight and ad hoc builds; false for the APNs sandbox',
});

export const PUSH_SECRETS = [apnsKey];

function createApnsProvider(): Provider {
  return new Provider({
    token: {
      // node-apn treats a string that is not PEM as a file path and quotes it in the error.
      key: Buffer.from(apnsKey.value()),
      keyId: apnsKeyId.value(),
      teamId: apnsTeamId.value(),
    },
    production: apnsProduction.value(),
  });
}

/** Reads deployment parameters, so it must be called from a request and not at module load. */
export function createPushSender(app: App): PushSender {
  return createPlatformSender({
    android: createFcmSender(getMessaging(app)),
    ios: createApnsSender(createApnsProvider, apnsBundleId.value()),
  });
}
