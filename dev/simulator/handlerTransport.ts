import type { RequestContext } from '@/functions/src/core/context';
import { routeDeviceRequest } from '@/functions/src/deviceApi/routeDeviceRequest';

import type { DeviceTransport } from './deviceTransport';

/** Calls the device API's handler in this process, so the caller chooses the server time. */
export function createHandlerTransport(getContext: () => RequestContext): DeviceTransport {
  return ({ method, path, bearerToken, body }) => {
    const { pathname, searchParams } = new URL(path, 'http://localhost');
    return routeDeviceRequest(
      {
        method,
        path: pathname,
        query: Object.fromEntries(searchParams),
        authorization: `Bearer ${bearerToken}`,
        rawBody: Buffer.from(body ? JSON.stringify(body) : ''),
      },
      getContext(),
    );
  };
}
