import { Timestamp } from 'firebase-admin/firestore';

import type { CallableInput, CallableName } from '@/domain/callables';
import { SIGN_IN_CODE_LIFETIME_MS } from '@/domain/teams/limits';
import { getSignInCodeId } from '@/functions/src/teams/hostedSignIn/hashes';
import { buildAlert } from '@/test/builders/alerts';
import { EQUIPMENT_ID, RULE_ID } from '@/test/builders/control';
import { DEVICE_ID } from '@/test/builders/devices';
import { GREENHOUSE_ID, NOW, ORG_ID } from '@/test/builders/organisation';
import { CODE_CHALLENGE, CODE_VERIFIER, INVITE_ID } from '@/test/builders/teams';
import { addPairedDevice } from '@/test/server/devices';
import type { TestContext } from '@/test/server/testContext';

import {
  ALL_CALLERS,
  MANAGER_OR_ABOVE,
  MEMBERS,
  OPERATOR_OR_ABOVE,
  OWNER_ONLY,
  SIGNED_IN_CALLERS,
  type CallerName,
} from './callers';

interface CallableRow<Name extends CallableName> {
  allowedCallers: readonly CallerName[];
  /** Valid for the data of `createSecurityContext`, so that only the caller decides the outcome. */
  input: CallableInput<Name>;
  addData?: (context: TestContext) => Promise<unknown>;
}

const SIGN_IN_CODE = 'sign-in-code';

const organisation = { orgId: ORG_ID };
const greenhouse = { greenhouseId: GREENHOUSE_ID };
const device = { deviceId: DEVICE_ID };
const equipment = { equipmentId: EQUIPMENT_ID };
const invite = { inviteId: INVITE_ID };
const greenhouseSettings = { name: 'Nursery', type: 'soil', timezone: 'Asia/Bangkok' } as const;
const equipmentSettings = { ...device, name: 'Side fan', kind: 'fan', channel: 2 } as const;
const ruleFields = {
  ...greenhouse,
  ...equipment,
  enabled: true,
  activeFrom: '06:00',
  activeTo: '18:00',
};
const pushToken = { platform: 'android', token: 'token' } as const;

async function addSignInCode(context: TestContext) {
  const expiresAt = NOW + SIGN_IN_CODE_LIFETIME_MS;
  await context.auth.createUser({ uid: 'owner' });
  await context.setDocument('signInCodes', {
    id: getSignInCodeId(SIGN_IN_CODE),
    userId: 'owner',
    codeChallenge: CODE_CHALLENGE,
    expiresAt,
    deleteAt: Timestamp.fromMillis(expiresAt),
  });
}

export const CALLABLE_TABLE: { [Name in CallableName]: CallableRow<Name> } = {
  exchangeSignInCode: {
    allowedCallers: ALL_CALLERS,
    input: { code: SIGN_IN_CODE, codeVerifier: CODE_VERIFIER },
    addData: addSignInCode,
  },

  createSignInCode: { allowedCallers: SIGNED_IN_CALLERS, input: { codeChallenge: CODE_CHALLENGE } },
  getServerTime: { allowedCallers: SIGNED_IN_CALLERS, input: {} },
  updateDisplayName: { allowedCallers: SIGNED_IN_CALLERS, input: { displayName: 'New name' } },
  deleteAccount: { allowedCallers: SIGNED_IN_CALLERS, input: {} },
  registerPushToken: { allowedCallers: SIGNED_IN_CALLERS, input: pushToken },
  unregisterPushToken: { allowedCallers: SIGNED_IN_CALLERS, input: pushToken },
  sendTestPush: { allowedCallers: SIGNED_IN_CALLERS, input: {} },
  createOrganisation: { allowedCallers: SIGNED_IN_CALLERS, input: { name: 'Hill Farm' } },
  listPendingInvites: { allowedCallers: SIGNED_IN_CALLERS, input: {} },
  // Any account but the recipient's gets only the state wrongAccount.
  getInvite: { allowedCallers: SIGNED_IN_CALLERS, input: invite },

  acceptInvite: { allowedCallers: ['student'], input: invite },
  declineInvite: { allowedCallers: ['student'], input: invite },
  leaveOrganisation: { allowedCallers: MEMBERS, input: organisation },

  switchEquipment: { allowedCallers: OPERATOR_OR_ABOVE, input: { ...equipment, action: 'on' } },
  setEquipmentMode: { allowedCallers: OPERATOR_OR_ABOVE, input: { ...equipment, mode: 'manual' } },
  requestFastPolling: { allowedCallers: OPERATOR_OR_ABOVE, input: greenhouse },
  acknowledgeAlert: { allowedCallers: OPERATOR_OR_ABOVE, input: { alertId: buildAlert().id } },

  updateThresholds: {
    allowedCallers: MANAGER_OR_ABOVE,
    input: { ...greenhouse, thresholds: [{ metric: 'soilPh', min: 5, max: 7, enabled: true }] },
  },
  saveRule: {
    allowedCallers: MANAGER_OR_ABOVE,
    input: {
      ...ruleFields,
      metric: 'airTempC',
      operator: 'gt',
      value: 32,
      hysteresis: 2,
      action: 'on',
      durationMin: null,
    },
  },
  saveSchedule: {
    allowedCallers: MANAGER_OR_ABOVE,
    input: { ...ruleFields, weekdays: [1], cycle: null },
  },
  setRuleEnabled: { allowedCallers: MANAGER_OR_ABOVE, input: { ruleId: RULE_ID, enabled: false } },
  deleteRule: { allowedCallers: MANAGER_OR_ABOVE, input: { ruleId: RULE_ID } },
  calibrateDevice: {
    allowedCallers: MANAGER_OR_ABOVE,
    input: { ...device, metric: 'soilPh', calibration: { scale: 1, offset: 0.2 } },
  },
  exportReadings: {
    allowedCallers: MANAGER_OR_ABOVE,
    input: {
      ...greenhouse,
      startTime: '2027-01-10T05:00:00Z',
      endTime: '2027-01-11T05:00:00Z',
      metrics: ['airTempC'],
    },
  },

  renameOrganisation: { allowedCallers: OWNER_ONLY, input: { ...organisation, name: 'Hill Farm' } },
  deleteOrganisation: { allowedCallers: OWNER_ONLY, input: organisation },
  updateMember: {
    allowedCallers: OWNER_ONLY,
    input: { ...organisation, userId: 'viewer', role: 'manager', greenhouseIds: [] },
  },
  removeMember: { allowedCallers: OWNER_ONLY, input: { ...organisation, userId: 'viewer' } },
  createInvite: {
    allowedCallers: OWNER_ONLY,
    input: { ...organisation, email: 'guest@example.com', role: 'viewer', greenhouseIds: [] },
  },
  revokeInvite: { allowedCallers: OWNER_ONLY, input: invite },
  renewInvite: { allowedCallers: OWNER_ONLY, input: invite },
  createGreenhouse: {
    allowedCallers: OWNER_ONLY,
    input: { ...organisation, ...greenhouseSettings },
  },
  updateGreenhouse: { allowedCallers: OWNER_ONLY, input: { ...greenhouse, ...greenhouseSettings } },
  deleteGreenhouse: { allowedCallers: OWNER_ONLY, input: greenhouse },
  createDevice: { allowedCallers: OWNER_ONLY, input: { ...greenhouse, name: 'South controller' } },
  renameDevice: { allowedCallers: OWNER_ONLY, input: { ...device, name: 'South controller' } },
  removeDevice: { allowedCallers: OWNER_ONLY, input: device },
  renewPairingCode: { allowedCallers: OWNER_ONLY, input: device, addData: addPairedDevice },
  rotateDeviceSecret: { allowedCallers: OWNER_ONLY, input: device, addData: addPairedDevice },
  createEquipment: { allowedCallers: OWNER_ONLY, input: equipmentSettings },
  updateEquipment: { allowedCallers: OWNER_ONLY, input: { ...equipment, ...equipmentSettings } },
  removeEquipment: { allowedCallers: OWNER_ONLY, input: equipment },
};
