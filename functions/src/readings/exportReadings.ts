import Joi from 'joi';
import { DateTime } from 'luxon';

import type { Device } from '@/domain/devices/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import { MAX_EXPORT_DAYS, validateTimeRange } from '@/domain/history/ranges';
import { METRIC_KEYS, SENSOR_METRIC_KEYS } from '@/domain/metrics';
import type { ExportReadingsInput } from '@/domain/readings/contract';

import { requireGreenhouseAccess, type GreenhouseAccess } from '../core/access';
import { getCollection, readQueryResults } from '../core/collections';
import type { CallContext } from '../core/context';
import { defineCallable } from '../core/defineCallable';
import { CallableError } from '../core/errors';
import { idSchema, requestIdSchema } from '../core/schemas';
import { runTransaction, type Transaction } from '../core/transaction';
import type { ExportSession } from './collections';
import { createCsvFormatter } from './csvFormatter';
import {
  createCursor,
  resumeExportSession,
  startExportSession,
  type ExportRequest,
} from './exportSession';
import { readExportPage } from './readExportPage';

export const MAX_PAGE_ROWS = 28_000;
export const MAX_PAGE_BYTES = 4_000_000;

/** The sensor metrics in their fixed order, then the derived ones. */
const METRIC_COLUMN_ORDER = [...new Set([...SENSOR_METRIC_KEYS, ...METRIC_KEYS])];

const isoTimeSchema = Joi.string()
  .max(40)
  .pattern(/^\d{4}-\d{2}-\d{2}/, 'ISO 8601')
  .custom((text: string, helpers) =>
    DateTime.fromISO(text).isValid ? text : helpers.error('string.isoDate'),
  );

/** A time without an offset is in the greenhouse's time zone, as in the device API. */
function parseRequest(
  input: ExportReadingsInput,
  { membership, greenhouse }: GreenhouseAccess,
): ExportRequest {
  const startTime = DateTime.fromISO(input.startTime, { zone: greenhouse.timezone }).toMillis();
  const endTime = DateTime.fromISO(input.endTime, { zone: greenhouse.timezone }).toMillis();
  const rangeError = validateTimeRange({ startTime, endTime }, MAX_EXPORT_DAYS);
  if (rangeError !== null) {
    throw new CallableError(
      rangeError === 'rangeTooLong' ? 'exportRangeTooLong' : 'invalidInput',
      `endTime ${input.endTime} must be after startTime ${input.startTime} by at most ${MAX_EXPORT_DAYS} days`,
      'invalid-argument',
    );
  }
  const metrics = METRIC_COLUMN_ORDER.filter((metric) => input.metrics.includes(metric));
  return { userId: membership.userId, greenhouseId: greenhouse.id, startTime, endTime, metrics };
}

interface AuthorisedPage {
  greenhouse: Greenhouse;
  request: ExportRequest;
  session: ExportSession;
  devices: Device[];
}

async function authorisePage(
  transaction: Transaction<CallContext>,
  input: ExportReadingsInput,
): Promise<AuthorisedPage> {
  const { greenhouseId, cursor, requestId } = input;
  const access = await requireGreenhouseAccess(transaction, greenhouseId, 'exportReadings');
  const request = parseRequest(input, access);
  const deviceCollection = getCollection(transaction.context.firestore, 'devices');
  const [session, devices] = await Promise.all([
    cursor
      ? resumeExportSession(transaction, request, cursor)
      : startExportSession(transaction, access, request, requestId),
    readQueryResults(deviceCollection.where('greenhouseId', '==', greenhouseId)),
  ]);
  return { greenhouse: access.greenhouse, request, session, devices };
}

export const exportReadings = defineCallable<'exportReadings'>(
  {
    greenhouseId: idSchema,
    startTime: isoTimeSchema,
    endTime: isoTimeSchema,
    metrics: Joi.array()
      .items(Joi.valid(...METRIC_KEYS).optional())
      .min(1)
      .max(METRIC_KEYS.length),
    cursor: Joi.string().max(200).empty(null).optional(),
    requestId: requestIdSchema,
  },
  async (input, context) => {
    const { greenhouse, request, session, devices } = await runTransaction(context, (transaction) =>
      authorisePage(transaction, input),
    );

    const formatter = createCsvFormatter(greenhouse, devices, request.metrics);
    // Readings are read outside the transaction, whose locks would delay ingest.
    const page = await readExportPage(
      context.firestore,
      request,
      session.pageStartTime,
      Math.min(MAX_PAGE_ROWS, Math.floor(MAX_PAGE_BYTES / formatter.maxRowBytes)),
    );

    const { startTime, endTime } = request;
    return {
      csv: (input.cursor ? '' : formatter.header) + formatter.formatRows(page.rows),
      nextCursor: page.endTime < endTime ? createCursor(session, request, page.endTime) : null,
      rowCount: page.rows.length,
      completedFraction: (page.endTime - startTime) / (endTime - startTime),
    };
  },
);
