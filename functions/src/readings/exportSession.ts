import { createHash, createHmac, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import type { MetricKey } from '@/domain/metrics';
import { MINUTE_MS, type EpochMs, type TimeRange } from '@/domain/time';

import type { GreenhouseAccess } from '../core/access';
import type { CallContext } from '../core/context';
import { CallableError } from '../core/errors';
import { writeLogEntry } from '../core/logEntries';
import type { Transaction } from '../core/transaction';
import type { ExportSession } from './collections';

/** How long after a page is first requested it can be retried, or the next page requested. */
export const EXPORT_PAGE_TIMEOUT_MS = 15 * MINUTE_MS;

/** `{sessionId}.{pageStartTime}.{signature}` */
const CURSOR_PATTERN = /^([\da-f]{64})\.(\d{1,15})\.([\da-f]{64})$/;

/** What the LogEntry records. A cursor is valid only with the request that it was issued for. */
export interface ExportRequest extends TimeRange {
  userId: string;
  greenhouseId: string;
  metrics: MetricKey[];
}

function signPage(session: ExportSession, request: ExportRequest, pageStartTime: EpochMs): Buffer {
  return createHmac('sha256', session.signingKey)
    .update(JSON.stringify([request, pageStartTime]))
    .digest();
}

export function createCursor(
  session: ExportSession,
  request: ExportRequest,
  pageStartTime: EpochMs,
): string {
  const signature = signPage(session, request, pageStartTime).toString('hex');
  return `${session.id}.${pageStartTime}.${signature}`;
}

function canServePage(session: ExportSession, pageStartTime: EpochMs, now: EpochMs): boolean {
  return pageStartTime >= session.pageStartTime && now < session.deleteAt.toMillis();
}

function saveSession(
  transaction: Transaction,
  fields: Omit<ExportSession, 'deleteAt'>,
): ExportSession {
  const deleteAt = Timestamp.fromMillis(transaction.context.now + EXPORT_PAGE_TIMEOUT_MS);
  const session = { ...fields, deleteAt };
  transaction.setDocument('exportSessions', session);
  return session;
}

/**
 * Starts and logs an export. A repeated `requestId` is a retry only while its export is still at
 * the first page; after that it starts, and logs, another export.
 */
export async function startExportSession(
  transaction: Transaction<CallContext>,
  access: GreenhouseAccess,
  request: ExportRequest,
  requestId: string = randomUUID(),
): Promise<ExportSession> {
  const { startTime, endTime, metrics } = request;
  const id = createHash('sha256')
    .update(JSON.stringify([request, requestId]))
    .digest('hex');
  const session = await transaction.getDocument('exportSessions', id);
  if (session && canServePage(session, startTime, transaction.context.now)) return session;

  writeLogEntry(transaction, access, {
    action: 'exportReadings',
    targetType: 'export',
    targetId: access.greenhouse.id,
    targetName: access.greenhouse.name,
    detail: { startTime, endTime, metrics, timezone: access.greenhouse.timezone },
  });
  const signingKey = randomBytes(32).toString('hex');
  return saveSession(transaction, { id, signingKey, pageStartTime: startTime });
}

/** Moves the export to the page of `cursor`, which must be its current page or the next one. */
export async function resumeExportSession(
  transaction: Transaction<CallContext>,
  request: ExportRequest,
  cursor: string,
): Promise<ExportSession> {
  const [, sessionId, pageStartText, signature = ''] = CURSOR_PATTERN.exec(cursor) ?? [];
  const pageStartTime = Number(pageStartText);
  const session = sessionId ? await transaction.getDocument('exportSessions', sessionId) : null;
  if (
    session === null ||
    !timingSafeEqual(Buffer.from(signature, 'hex'), signPage(session, request, pageStartTime)) ||
    !canServePage(session, pageStartTime, transaction.context.now)
  ) {
    throw new CallableError(
      'exportCursorInvalid',
      'cursor is expired, superseded or not of this export; start again without a cursor',
      'invalid-argument',
    );
  }
  // A retry does not extend the session, so repeating one page cannot keep it open.
  const isRetry = pageStartTime === session.pageStartTime;
  return isRetry ? session : saveSession(transaction, { ...session, pageStartTime });
}
