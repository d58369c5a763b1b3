import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import {
  ClimateModel,
  DEFAULT_CLIMATE_PROFILE,
  type ClimateValues,
} from '../simulator/ClimateModel';
import { DeviceApiClient } from '../simulator/DeviceApiClient';
import { createHttpTransport } from '../simulator/deviceTransport';
import { CHANNELS_BY_KIND, runController, startClimate } from '../simulator/runInRealTime';
import { SimulatedController } from '../simulator/SimulatedController';
import { parseDeviceArguments } from './deviceArguments';
import { runScript } from './runScript';

const SECRET_DIRECTORY = '.device-secrets';

function logMessage(message: string): void {
  console.log(`${new Date().toLocaleTimeString('en-GB')} ${message}`);
}

function getSecretPath(deviceId: string): string {
  return `${SECRET_DIRECTORY}/${encodeURIComponent(deviceId)}.txt`;
}

function readSecret(deviceId: string): string {
  if (!existsSync(getSecretPath(deviceId))) {
    throw new Error(`No secret is stored for device ${deviceId}; pass its pairing code too.`);
  }
  return readFileSync(getSecretPath(deviceId), 'utf8');
}

function storeSecret(deviceId: string, deviceSecret: string): void {
  mkdirSync(SECRET_DIRECTORY, { recursive: true });
  writeFileSync(getSecretPath(deviceId), deviceSecret, { mode: 0o600 });
  logMessage(`Paired. From now on, "npm run device -- ${deviceId}" needs no pairing code.`);
}

runScript(async () => {
  const { deviceId, pairingCode, serverUrl, readingIntervalMs } = parseDeviceArguments(
    process.argv.slice(2),
  );
  const client = new DeviceApiClient(
    deviceId,
    pairingCode ?? readSecret(deviceId),
    createHttpTransport(serverUrl),
    (deviceSecret) => storeSecret(deviceId, deviceSecret),
  );
  const climate = new ClimateModel(DEFAULT_CLIMATE_PROFILE, Date.now());
  const readSensors = (): ClimateValues => {
    const values = climate.getValues();
    logMessage(`Reading ${JSON.stringify(values)}`);
    return values;
  };
  const controller = new SimulatedController({
    client,
    getTime: Date.now,
    readSensors,
    network: { ssid: 'Simulated-WiFi', rssi: -55 },
    readingIntervalMs,
    log: logMessage,
  });

  const { fan, pump, led } = CHANNELS_BY_KIND;
  console.log(`Device ${deviceId} sends to ${serverUrl}. Press Ctrl-C to stop.`);
  console.log(`Channel ${fan} drives a fan, ${pump} a pump and ${led} grow lights.`);
  startClimate(climate, [controller]);
  await runController(controller);
});
