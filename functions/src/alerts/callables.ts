import { registerPushToken } from '../push/registerPushToken';
import { sendTestPush } from '../push/sendTestPush';
import { unregisterPushToken } from '../push/unregisterPushToken';
import { acknowledgeAlert } from './acknowledgeAlert';
import { updateThresholds } from './updateThresholds';

export const alertCallables = {
  acknowledgeAlert,
  registerPushToken,
  sendTestPush,
  unregisterPushToken,
  updateThresholds,
};
