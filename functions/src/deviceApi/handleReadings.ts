import Joi from 'joi';

import { MAX_BATCH_READING_COUNT } from '@/domain/devices/ingest/parseBatch';
import type { ParsedRow } from '@/domain/devices/ingest/types';
import {
  createWarning,
  truncateWarnings,
  type FieldWarning,
} from '@/domain/devices/ingest/warnings';
import { MAX_READINGS_PER_DAY } from '@/domain/readings/dayDocument';

import type { RequestContext } from '../core/context';
import { runQueuedTransaction } from '../core/queuedTransaction';
import { authenticateDevice } from './authenticateDevice';
import { DeviceApiError } from './errors';
import {
  ingestDeferredRows,
  ingestMessage,
  type IngestResult,
  type ReadingsBody,
} from './ingestMessage';
import { deviceIdSchema, getBearerToken, parseJsonBody } from './requestParsing';
import { findCachedSender } from './senderCache';
import type { DeviceRequest, Sender } from './types';

export interface ReadingsReply {
  storedCount: number;
  warnings: FieldWarning[];
  /** ISO 8601. */
  serverTime: string;
  deviceSecret?: string;
}

const bodySchema = Joi.object<ReadingsBody>({
  deviceId: deviceIdSchema,
  readings: Joi.array().optional(),
});

/** The newest days and the Device are committed first. A retry completes an interrupted batch. */
async function ingestAllRows(
  context: RequestContext,
  sender: Sender,
  body: ReadingsBody,
): Promise<IngestResult> {
  const total = await runQueuedTransaction(context, sender.deviceId, (transaction) =>
    ingestMessage(transaction, sender, body),
  );
  while (total.deferredRows.length > 0) {
    const result = await runQueuedTransaction(context, sender.deviceId, (transaction) =>
      ingestDeferredRows(transaction, sender, total.deferredRows),
    );
    total.storedRows.push(...result.storedRows);
    total.overLimitRows.push(...result.overLimitRows);
    total.deferredRows = result.deferredRows;
  }
  return total;
}

function createDailyLimitWarning({ reading }: ParsedRow): FieldWarning {
  const problem = `is in a UTC day that already has ${MAX_READINGS_PER_DAY} readings; reading skipped`;
  return createWarning('ts', new Date(reading.ts).toISOString(), problem);
}

/** Handles `POST /readings`. */
export async function handleReadings(
  request: DeviceRequest,
  context: RequestContext,
): Promise<ReadingsReply> {
  const body = parseJsonBody(request, bodySchema);
  if (body.readings && body.readings.length > MAX_BATCH_READING_COUNT) {
    throw new DeviceApiError(
      'requestTooLarge',
      `readings has ${body.readings.length} items; the limit is ${MAX_BATCH_READING_COUNT}`,
    );
  }
  // A cached sender needs no read here, because the ingest's transaction checks its hash.
  const sender =
    findCachedSender(body.deviceId, getBearerToken(request)) ??
    (await authenticateDevice(request, context, body.deviceId));

  const { message, storedRows, overLimitRows, deviceSecret } = await ingestAllRows(
    context,
    sender,
    body,
  );
  if (message.timestampError !== null) {
    throw new DeviceApiError('invalidTimestamp', message.timestampError);
  }
  const dailyLimitWarnings = overLimitRows.map(createDailyLimitWarning);
  if (dailyLimitWarnings[0] && storedRows.length === 0) {
    throw new DeviceApiError('dailyLimitReached', dailyLimitWarnings[0].message);
  }
  return {
    storedCount: storedRows.length,
    warnings: truncateWarnings([...dailyLimitWarnings, ...message.warnings]),
    serverTime: new Date(context.now).toISOString(),
    ...(deviceSecret !== null && { deviceSecret }),
  };
}
