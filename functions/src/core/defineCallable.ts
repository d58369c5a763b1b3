import Joi from 'joi';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';

import type { CallContext } from './context';
import { CallableError } from './errors';

/** Joi quotes the rejected value, which can be as large as the request. */
const MAX_ERROR_MESSAGE_LENGTH = 300;

export type CallableHandler<Name extends CallableName> = (
  input: unknown,
  context: CallContext,
) => Promise<CallableOutput<Name>>;

/** Validates the input before `handler` runs. A field is required unless it is `.optional()`. */
export function defineCallable<Name extends CallableName>(
  fieldSchemas: Record<keyof CallableInput<Name>, Joi.Schema>,
  handler: (input: CallableInput<Name>, context: CallContext) => Promise<CallableOutput<Name>>,
): CallableHandler<Name> {
  const schema = Joi.object(fieldSchemas).label('input').prefs({ presence: 'required' });
  return async (input, context) => {
    const result = schema.validate(input ?? {});
    if (result.error) {
      throw new CallableError(
        'invalidInput',
        result.error.message.slice(0, MAX_ERROR_MESSAGE_LENGTH),
      );
    }
    return handler(result.value as CallableInput<Name>, context);
  };
}
