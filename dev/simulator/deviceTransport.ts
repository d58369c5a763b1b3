import { SECOND_MS } from '@/domain/time';

export interface TransportRequest {
  method: 'GET' | 'POST';
  /** Relative to the device API's address, with any query string. */
  path: string;
  bearerToken: string;
  body?: object;
}

export interface TransportResponse {
  status: number;
  body: unknown;
}

/** Rejects when the server cannot be reached. */
export type DeviceTransport = (request: TransportRequest) => Promise<TransportResponse>;

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export function createHttpTransport(serverUrl: string): DeviceTransport {
  return async ({ method, path, bearerToken, body }) => {
    const response = await fetch(`${serverUrl.replace(/\/$/, '')}${path}`, {
      method,
      headers: { Authorization: `Bearer ${bearerToken}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return { status: response.status, body: await response.json() };
  };
}
