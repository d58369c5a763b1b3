import Joi from 'joi';

import { normaliseDeviceCode } from '@/domain/devices/deviceCodes';
import { formatReceivedValue } from '@/domain/devices/ingest/warnings';

import { DeviceApiError } from './errors';
import type { DeviceRequest } from './types';

/** Converts a typed device ID, such as `k7m4-x9pa`, to the ID of its document. */
export const deviceIdSchema = Joi.string()
  .max(64)
  .custom((text: string, helpers) => {
    const deviceId = normaliseDeviceCode(text);
    return /^[A-Z0-9]+$/.test(deviceId)
      ? deviceId
      : helpers.message({ custom: '{{#label}} must consist of letters and digits' });
  });

/** A field is required unless it is `.optional()`. Unknown fields are allowed. */
export function validateFields<Fields>(input: unknown, schema: Joi.ObjectSchema<Fields>): Fields {
  const result = schema.validate(input, {
    presence: 'required',
    allowUnknown: true,
    errors: { wrap: { label: false } },
  });
  if (result.error === undefined) return result.value;

  const receivedValue: unknown = result.error.details[0]?.context?.value;
  const suffix =
    receivedValue === undefined ? '' : `; received ${formatReceivedValue(receivedValue)}`;
  throw new DeviceApiError('invalidRequest', result.error.message + suffix);
}

function parseJson(rawBody: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(rawBody));
  } catch (error) {
    throw new DeviceApiError('invalidRequest', `body is not valid JSON (${String(error)})`);
  }
}

/** Reads the body as JSON whatever its Content-Type. */
export function parseJsonBody<Body>(request: DeviceRequest, schema: Joi.ObjectSchema<Body>): Body {
  return validateFields(parseJson(request.rawBody), schema.label('body'));
}

export function getBearerToken(request: DeviceRequest): string {
  const token = /^Bearer\s+(\S.*)$/i.exec(request.authorization?.trim() ?? '')?.[1];
  if (token === undefined) {
    throw new DeviceApiError(
      'unauthenticated',
      'Authorization must be "Bearer <device secret or pairing code>"',
    );
  }
  return token;
}
