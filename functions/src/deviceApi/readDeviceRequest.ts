import { buffer } from 'node:stream/consumers';

import type { Request } from 'firebase-functions/https';

import type { DeviceRequest } from './types';

export async function readDeviceRequest(request: Request): Promise<DeviceRequest> {
  return {
    method: request.method,
    path: request.path,
    query: request.query,
    authorization: request.headers.authorization,
    // Without a Content-Type the framework runs no body parser and leaves the stream unread.
    rawBody: request.rawBody ?? (await buffer(request)),
  };
}
