import { MINUTE_MS } from '@/domain/time';

import { CHANNELS_BY_KIND } from '../simulator/runInRealTime';
import type { DemoControllers } from './DemoControllers';
import type { DemoServer } from './DemoServer';
import type { DeviceScenario, EquipmentScenario, GreenhouseScenario } from './types';

type SeededDevice = DeviceScenario & { deviceId: string };
type SeededEquipment = EquipmentScenario & { equipmentId: string };

export interface SeededGreenhouse {
  orgId: string;
  greenhouseId: string;
  devices: SeededDevice[];
  equipment: SeededEquipment[];
}

async function addDevice(
  server: DemoServer,
  controllers: DemoControllers,
  greenhouseId: string,
  device: DeviceScenario,
): Promise<SeededDevice> {
  const { deviceId, pairingCode } = await server.callFunction('owner', 'createDevice', {
    greenhouseId,
    name: device.name,
  });
  if (device.calibration) {
    const { metric, scale } = device.calibration;
    await server.callFunction('manager', 'calibrateDevice', {
      deviceId,
      metric,
      calibration: { scale, offset: 0 },
    });
  }
  controllers.addController(device, deviceId, pairingCode);
  return { ...device, deviceId };
}

async function addEquipment(
  server: DemoServer,
  greenhouseId: string,
  deviceId: string,
  equipment: EquipmentScenario,
): Promise<SeededEquipment> {
  const { name, kind, rule } = equipment;
  const settings = { deviceId, name, kind, channel: CHANNELS_BY_KIND[kind] };
  const { equipmentId } = await server.callFunction('owner', 'createEquipment', settings);
  if (rule.kind === 'sensor') {
    const { kind: _ruleKind, ...fields } = rule;
    await server.callFunction('manager', 'saveRule', { ...fields, greenhouseId, equipmentId });
  } else {
    const { kind: _ruleKind, ...fields } = rule;
    await server.callFunction('manager', 'saveSchedule', { ...fields, greenhouseId, equipmentId });
  }
  return { ...equipment, equipmentId };
}

/** Creates the greenhouse with its paired devices, equipment, rules and thresholds. */
export async function setUpGreenhouse(
  server: DemoServer,
  controllers: DemoControllers,
  orgId: string,
  scenario: GreenhouseScenario,
): Promise<SeededGreenhouse> {
  const { greenhouseId } = await server.callFunction('owner', 'createGreenhouse', {
    orgId,
    ...scenario.settings,
  });
  const [relayScenario, ...probeScenarios] = scenario.devices;
  const relayDevice = await addDevice(server, controllers, greenhouseId, relayScenario);
  const devices = [relayDevice];
  for (const probe of probeScenarios) {
    devices.push(await addDevice(server, controllers, greenhouseId, probe));
  }
  await controllers.runLoopOnce();

  server.now += MINUTE_MS;
  const equipment: SeededEquipment[] = [];
  for (const item of scenario.equipment) {
    equipment.push(await addEquipment(server, greenhouseId, relayDevice.deviceId, item));
  }
  await server.callFunction('manager', 'updateThresholds', {
    greenhouseId,
    thresholds: scenario.thresholds,
  });
  return { orgId, greenhouseId, devices, equipment };
}
