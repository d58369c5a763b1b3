import { parseArgs } from 'node:util';

import { normaliseDeviceCode } from '@/domain/devices/deviceCodes';
import { READING_INTERVAL_MS } from '@/domain/devices/deviceStatus';
import { SECOND_MS } from '@/domain/time';

import { DEV_ENVIRONMENT, getFunctionUrl } from '../emulators/environments';

interface DeviceArguments {
  deviceId: string;
  pairingCode: string | undefined;
  serverUrl: string;
  readingIntervalMs: number;
}

/** A shorter interval would exceed the server's daily limit of readings. */
const MIN_INTERVAL_SECONDS = 10;
const USAGE =
  'Usage: npm run device -- <device ID> <pairing code> [--interval <seconds>] [--server <URL>]';

export function parseDeviceArguments(args: string[]): DeviceArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      interval: { type: 'string', default: String(READING_INTERVAL_MS / SECOND_MS) },
      server: { type: 'string', default: getFunctionUrl(DEV_ENVIRONMENT, 'handleDeviceRequest') },
      help: { type: 'boolean' },
    },
  });
  const [deviceId, pairingCode] = positionals;
  if (values.help || deviceId === undefined || positionals.length > 2) throw new Error(USAGE);
  const intervalSeconds = Number(values.interval);
  if (!Number.isFinite(intervalSeconds) || intervalSeconds < MIN_INTERVAL_SECONDS) {
    throw new Error(
      `--interval "${values.interval}" is not a number of at least ${MIN_INTERVAL_SECONDS}`,
    );
  }
  if (!URL.canParse(values.server)) throw new Error(`--server "${values.server}" is not a URL`);
  return {
    deviceId: normaliseDeviceCode(deviceId),
    pairingCode,
    serverUrl: values.server,
    readingIntervalMs: intervalSeconds * SECOND_MS,
  };
}
