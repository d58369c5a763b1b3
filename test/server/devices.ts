import { PAIRING_TIMEOUT_MS } from '@/domain/devices/pairing';
import type { Device, DeviceCredential } from '@/domain/devices/types';
import type { ReadingsReply } from '@/functions/src/deviceApi/handleReadings';
import { generateSecret, hashSecret } from '@/functions/src/devices/credentials';
import { buildDevice, buildPendingDevice, buildReading } from '@/test/builders/devices';

import type { TestContext } from './testContext';

const PAIRING_CODE = 'W3RT7HN2';

type ReadingFields = Record<string, unknown>;

/** A controller that calls the device API with `secret` as its bearer token. */
export class TestDevice {
  constructor(
    private readonly context: TestContext,
    readonly deviceId: string,
    readonly secret: string,
  ) {}

  /** Returns a controller with the same device ID and another secret or pairing code. */
  withToken(token = '') {
    return new TestDevice(this.context, this.deviceId, token);
  }

  async sendMessage(fields: ReadingFields) {
    const message = { deviceId: this.deviceId, ...fields };
    const { status, body } = await this.context.sendDeviceRequest(
      'POST',
      '/readings',
      this.secret,
      message,
    );
    return { status, body: body as ReadingsReply };
  }

  /** Sends the values of `buildReading()` at the context's time, with `fields` replacing them. */
  sendReading(fields: ReadingFields = {}) {
    return this.sendMessage(this.buildRow(fields));
  }

  sendBatch(rows: ReadingFields[]) {
    return this.sendMessage({ readings: rows.map((fields) => this.buildRow(fields)) });
  }

  sendPoll() {
    return this.context.sendDeviceRequest(
      'GET',
      `/commands?deviceId=${this.deviceId}`,
      this.secret,
    );
  }

  sendResult(commandId: string, result: string) {
    return this.context.sendDeviceRequest('POST', '/results', this.secret, { commandId, result });
  }

  getDocument() {
    return this.context.getDocument('devices', this.deviceId);
  }

  private buildRow(fields: ReadingFields) {
    return { ...buildReading({ ts: this.context.now }), ...fields };
  }
}

async function storeDevice(
  context: TestContext,
  device: Device,
  credential: Partial<DeviceCredential>,
) {
  const { id, orgId, greenhouseId } = device;
  await Promise.all([
    context.setDocument('devices', device),
    context.setDocument('deviceCredentials', {
      id,
      orgId,
      greenhouseId,
      secretHash: null,
      pairingCode: null,
      pendingSecretHashes: [],
      ...credential,
    }),
  ]);
}

/** Stores `buildDevice(overrides)`, which is online at `NOW`, with a secret. */
export async function addPairedDevice(context: TestContext, overrides: Partial<Device> = {}) {
  const device = buildDevice(overrides);
  const secret = generateSecret();
  await storeDevice(context, device, { secretHash: await hashSecret(secret) });
  return new TestDevice(context, device.id, secret);
}

/** Stores a new device that authenticates with `PAIRING_CODE`, hashed at a low cost for speed. */
export async function addPendingDevice(context: TestContext, overrides: Partial<Device> = {}) {
  const expiresAt = context.now + PAIRING_TIMEOUT_MS;
  const device = buildPendingDevice({ pairingExpiresAt: expiresAt, ...overrides });
  const pairingCode = {
    hash: await hashSecret(PAIRING_CODE),
    expiresAt,
    failedAttemptCount: 0,
    hasIssuedSecret: false,
  };
  await storeDevice(context, device, { pairingCode });
  return new TestDevice(context, device.id, PAIRING_CODE);
}
