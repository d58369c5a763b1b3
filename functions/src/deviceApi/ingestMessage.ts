import { isDeepStrictEqual } from 'node:util';

import {
  applyMessageToDevice,
  type DeviceUpdate,
} from '@/domain/devices/ingest/applyMessageToDevice';
import { parseBatch } from '@/domain/devices/ingest/parseBatch';
import { parseSingleReading } from '@/domain/devices/ingest/parseSingleReading';
import type { Fields, ParsedMessage, ParsedRow } from '@/domain/devices/ingest/types';
import type { Device } from '@/domain/devices/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { getDayDocumentId } from '@/domain/readings/dayDocument';

import { applyReadingToAlerts, applyStaleReadingToAlerts } from '../alerts/applyReadingToAlerts';
import { listThresholdIds } from '../alerts/queries';
import { applyReadingToControl } from '../control/deviceEvents';
import { writeLogEntry } from '../core/logEntries';
import type { Transaction } from '../core/transaction';
import { getDeviceLogTarget } from '../devices/deviceAccess';
import { createAuthenticationError } from './authenticateDevice';
import { issuePendingSecret } from './issuePendingSecret';
import { evictCachedSender } from './senderCache';
import { storeRows, type StoreResult } from './storeRows';
import type { Sender } from './types';

/** The body of `POST /readings`, after its shape has been checked. */
export interface ReadingsBody extends Fields {
  deviceId: string;
  readings?: unknown[];
}

export interface IngestResult extends StoreResult {
  message: ParsedMessage;
  deviceSecret: string | null;
}

/** Authentication precedes the transaction, so the secret, device or greenhouse can be gone by now. */
async function requireActiveDevice(
  transaction: Transaction,
  sender: Sender,
): Promise<{ device: Device; greenhouse: Greenhouse }> {
  const { deviceId, greenhouseId } = sender;
  const [credential, device, greenhouse] = await Promise.all([
    transaction.getDocument('deviceCredentials', deviceId),
    transaction.getDocument('devices', deviceId),
    transaction.getDocument('greenhouses', greenhouseId),
  ]);
  const isSecretRevoked =
    sender.method === 'secret' && sender.secretHash !== credential?.secretHash;
  if (isSecretRevoked || device === null || device.removedAt !== null || greenhouse === null) {
    evictCachedSender(deviceId);
    throw createAuthenticationError(deviceId);
  }
  return { device, greenhouse };
}

/** Returns the changes that alert evaluation makes to the Device document. */
async function evaluateUpdate(
  transaction: Transaction,
  greenhouse: Greenhouse,
  previousDevice: Device,
  { device, freshRow }: DeviceUpdate,
): Promise<Partial<Device>> {
  if (freshRow === null) {
    applyStaleReadingToAlerts(transaction, previousDevice, device);
    return {};
  }
  const { reading, status } = freshRow;
  const event = { greenhouse, previousDevice, device, reading, relayStates: status.relayStates };
  const [alertChanges] = await Promise.all([
    applyReadingToAlerts(transaction, event),
    applyReadingToControl(transaction, event),
  ]);
  return alertChanges;
}

function writeChangedFields(transaction: Transaction, before: Device, after: Device): void {
  const changes = Object.entries(after).filter(
    ([field, value]) => !isDeepStrictEqual(value, before[field as keyof Device]),
  );
  if (changes.length > 0) {
    transaction.updateDocument('devices', after.id, Object.fromEntries(changes));
  }
}

/** A refused `ts` is returned, not thrown, so that the device's clock warning is committed. */
export async function ingestMessage(
  transaction: Transaction,
  sender: Sender,
  body: ReadingsBody,
): Promise<IngestResult> {
  const { now } = transaction.context;
  await transaction.prefetchDocuments({
    deviceCredentials: sender.deviceId,
    devices: sender.deviceId,
    greenhouses: sender.greenhouseId,
    thresholds: listThresholdIds(sender.greenhouseId),
    // Nearly every message is stored in the current day.
    readings: getDayDocumentId(sender.deviceId, now),
  });
  const { device, greenhouse } = await requireActiveDevice(transaction, sender);
  const messageContext = { device, timezone: greenhouse.timezone, now };
  const message = body.readings
    ? parseBatch(body, body.readings, messageContext)
    : parseSingleReading(body, messageContext);

  const storeResult = await storeRows(transaction, device, message.rows);
  const newRows = [...storeResult.deferredRows, ...storeResult.storedRows];
  const update = applyMessageToDevice(device, message, newRows, now);
  const updatedDevice = {
    ...update.device,
    ...(await evaluateUpdate(transaction, greenhouse, device, update)),
  };
  for (const detail of update.startedFaults) {
    writeLogEntry(
      transaction,
      { greenhouse },
      { ...getDeviceLogTarget(device), action: 'rejectMetricValue', detail },
    );
  }

  let deviceSecret: string | null = null;
  if (sender.method === 'pairingCode' && message.timestampError === null) {
    deviceSecret = await issuePendingSecret(transaction, device.id, sender.pairingCodeHash);
    updatedDevice.pairingExpiresAt = null;
  }
  writeChangedFields(transaction, device, updatedDevice);
  return { ...storeResult, message, deviceSecret };
}

export async function ingestDeferredRows(
  transaction: Transaction,
  sender: Sender,
  rows: ParsedRow[],
): Promise<StoreResult> {
  const { device } = await requireActiveDevice(transaction, sender);
  return storeRows(transaction, device, rows);
}
