import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { formatReceivedValue } from '@/domain/devices/ingest/warnings';

import { handleCommandPoll } from '../control/handleCommandPoll';
import { handleCommandResult } from '../control/handleCommandResult';
import type { RequestContext } from '../core/context';
import { hasGrpcStatus } from '../core/grpcErrors';
import { rejectOnAbort } from '../core/rejectOnAbort';
import { DeviceApiError } from './errors';
import { handleReadings } from './handleReadings';
import { getBearerToken } from './requestParsing';
import type { DeviceRequest, DeviceResponse } from './types';

const MAX_BODY_BYTES = 256 * 1024;

/** Returns the body of the 200 reply, or throws DeviceApiError. */
type RouteHandler = (request: DeviceRequest, context: RequestContext) => Promise<object>;

const ROUTE_HANDLERS = new Map<string, RouteHandler>([
  ['POST /readings', handleReadings],
  ['GET /commands', handleCommandPoll],
  ['POST /results', handleCommandResult],
]);

function callRouteHandler(request: DeviceRequest, context: RequestContext): Promise<object> {
  // A server address that is typed with a trailing slash makes the path start with two.
  const pathSegments = request.path.split('/').filter((segment) => segment !== '');
  const route = `${request.method} /${pathSegments.join('/')}`;
  const handleRoute = ROUTE_HANDLERS.get(route);
  if (handleRoute === undefined) {
    const routeList = [...ROUTE_HANDLERS.keys()].join(', ');
    throw new DeviceApiError(
      'notFound',
      `route ${formatReceivedValue(route)} is not one of ${routeList}`,
    );
  }
  if (request.rawBody.length > MAX_BODY_BYTES) {
    throw new DeviceApiError(
      'requestTooLarge',
      `body has ${request.rawBody.length} bytes; the limit is ${MAX_BODY_BYTES}`,
    );
  }
  // A request without a token is refused before any handler reads a document.
  getBearerToken(request);
  return handleRoute(request, context);
}

function convertToDeviceApiError(error: unknown): DeviceApiError {
  if (error instanceof DeviceApiError) return error;
  if (hasGrpcStatus(error, [GrpcStatus.ABORTED])) {
    return new DeviceApiError(
      'tooManyRequests',
      'Concurrent requests conflicted; repeat the request',
    );
  }
  logger.error('Device request failed', error);
  return new DeviceApiError('serverUnavailable', 'The server failed; repeat the request');
}

export async function routeDeviceRequest(
  request: DeviceRequest,
  context: RequestContext,
): Promise<DeviceResponse> {
  try {
    const body = await rejectOnAbort(callRouteHandler(request, context), context.signal);
    return { status: 200, body };
  } catch (error) {
    const { status, code, message } = convertToDeviceApiError(error);
    return { status, body: { error: { code, message } } };
  }
}
