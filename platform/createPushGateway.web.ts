import { unsupportedPushGateway, type PushGateway } from './pushGateway';

/** A browser has no FCM or APNs device token, so its alerts appear only inside the app. */
export function createPushGateway(): PushGateway {
  return unsupportedPushGateway;
}
