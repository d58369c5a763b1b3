import type { HttpsFunction, Request } from 'firebase-functions/https';

import { CallableError } from './errors';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_BODY_DEPTH = 16;

function isDecodable(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  if (remainingDepth === 0 || '@type' in value) return false;
  return Object.values(value).every((child) => isDecodable(child, remainingDepth - 1));
}

function validateBody({ rawBody, body }: Request): string | null {
  const byteCount = rawBody?.length ?? 0;
  if (byteCount > MAX_BODY_BYTES) {
    return `body has ${byteCount} bytes; the limit is ${MAX_BODY_BYTES}`;
  }
  return isDecodable(body, MAX_BODY_DEPTH)
    ? null
    : `body must have at most ${MAX_BODY_DEPTH} levels of nesting and no key "@type"`;
}

/**
 * The SDK decodes the body before a callable's handler runs. It answers 500 if that overflows the
 * stack or finds an unknown `@type`, so such a body is refused first.
 */
export function enforceInputLimits(callable: HttpsFunction): HttpsFunction {
  async function handleRequest(...[request, response]: Parameters<HttpsFunction>): Promise<void> {
    const errorMessage = validateBody(request);
    if (errorMessage === null) return callable(request, response);

    const error = new CallableError('invalidInput', errorMessage);
    response.status(error.httpErrorCode.status).json({ error: error.toJSON() });
  }
  // The Firebase CLI reads the trigger and the options from the function's properties.
  return Object.assign(handleRequest, callable);
}
