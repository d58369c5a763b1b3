import { buildEquipment, EQUIPMENT_ID, RULE_ID } from '@/test/builders/control';
import { DEVICE_ID } from '@/test/builders/devices';
import { OTHER_GREENHOUSE_ID } from '@/test/builders/organisation';
import { addPairedDevice } from '@/test/server/devices';

import { CALLABLE_TABLE } from './callableTable';
import { getOutcome } from './callers';
import { createSecurityContext } from './securityContext';

const OTHER_DEVICE_ID = 'R2T8W5NC';
const OTHER_EQUIPMENT_ID = 'orchid-fan';

/** Adds a device and a fan to the restricted member's greenhouse. */
async function createTwoGreenhouseContext() {
  const context = await createSecurityContext();
  const greenhouseId = OTHER_GREENHOUSE_ID;
  const [device, otherDevice] = await Promise.all([
    addPairedDevice(context),
    addPairedDevice(context, { id: OTHER_DEVICE_ID, greenhouseId }),
    context.setDocument(
      'equipment',
      buildEquipment({ id: OTHER_EQUIPMENT_ID, deviceId: OTHER_DEVICE_ID, greenhouseId }),
    ),
  ]);
  return { context, devices: { device, otherDevice } };
}

describe("a rule in the restricted member's greenhouse", () => {
  it.each([
    ['saveRule', {}, 'allowed'],
    ['saveRule', { equipmentId: EQUIPMENT_ID }, 'not-found'],
    ['saveRule', { sourceDeviceId: DEVICE_ID }, 'not-found'],
    ['saveRule', { ruleId: RULE_ID }, 'not-found'],
    ['saveSchedule', {}, 'allowed'],
    ['saveSchedule', { equipmentId: EQUIPMENT_ID }, 'not-found'],
    ['saveSchedule', { ruleId: RULE_ID }, 'not-found'],
  ] as const)("%s with another greenhouse's %j is %s", async (callableName, fields, expected) => {
    const { context } = await createTwoGreenhouseContext();

    const request = context.callAs('restrictedMember', callableName, {
      ...CALLABLE_TABLE[callableName].input,
      greenhouseId: OTHER_GREENHOUSE_ID,
      equipmentId: OTHER_EQUIPMENT_ID,
      ...fields,
    });

    expect(await getOutcome(request)).toBe(expected);
  });
});

describe("a command for the first greenhouse's fan", () => {
  const { input } = CALLABLE_TABLE.switchEquipment;

  it.each([
    ['device', { status: 200, state: 'on' }],
    ['otherDevice', { status: 401, state: 'off' }],
  ] as const)('with a result from %s gives %j', async (sender, expected) => {
    const { context, devices } = await createTwoGreenhouseContext();
    const { commandId } = await context.callAs('owner', 'switchEquipment', input);
    await devices.device.sendPoll();

    const { status } = await devices[sender].sendResult(commandId, 'done');

    const equipment = await context.getDocument('equipment', EQUIPMENT_ID);
    expect({ status, state: equipment?.state }).toEqual(expected);
  });
});
