const HTTP_STATUSES = {
  invalidRequest: 400,
  invalidTimestamp: 400,
  unauthenticated: 401,
  notFound: 404,
  requestTooLarge: 413,
  dailyLimitReached: 429,
  tooManyRequests: 429,
  serverUnavailable: 503,
};

type DeviceApiErrorCode = keyof typeof HTTP_STATUSES;

/** Refuses a device's request. `message` names the field and the value. */
export class DeviceApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: DeviceApiErrorCode,
    message: string,
  ) {
    super(message);
    this.status = HTTP_STATUSES[code];
  }
}
