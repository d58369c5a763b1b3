import * as logger from 'firebase-functions/logger';
import Joi from 'joi';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';

import type { CallContext, PublicCallContext, RequestContext } from './context';
import { CallableError } from './errors';
import { rejectOnAbort } from './rejectOnAbort';

/** Joi quotes the rejected value, which can be as large as the request. */
const MAX_ERROR_MESSAGE_LENGTH = 300;

export type CallableHandler<Name extends CallableName> = (
  input: unknown,
  context: PublicCallContext,
) => Promise<CallableOutput<Name>>;

/** A field is required unless it is `.optional()`. */
type FieldSchemas<Name extends CallableName> = Record<keyof CallableInput<Name>, Joi.Schema>;

function createInputParser<Name extends CallableName>(
  fieldSchemas: FieldSchemas<Name>,
): (input: unknown) => CallableInput<Name> {
  const schema = Joi.object(fieldSchemas).label('input').prefs({ presence: 'required' });
  return (input) => {
    const result = schema.validate(input ?? {});
    if (result.error) {
      throw new CallableError(
        'invalidInput',
        result.error.message.slice(0, MAX_ERROR_MESSAGE_LENGTH),
      );
    }
    return result.value as CallableInput<Name>;
  };
}

/** Rejects with `serverUnavailable` on a timeout, and on any failure that is not a refusal. */
async function convertFailure<Output>(
  output: Promise<Output>,
  { signal }: RequestContext,
): Promise<Output> {
  try {
    return await rejectOnAbort(output, signal);
  } catch (error) {
    if (error instanceof CallableError) throw error;
    logger.error('Callable failed', error);
    throw new CallableError('serverUnavailable', 'The server failed; repeat the call');
  }
}

/** Refuses a signed-out caller and validates the input before `handler` runs. */
export function defineCallable<Name extends CallableName>(
  fieldSchemas: FieldSchemas<Name>,
  handler: (input: CallableInput<Name>, context: CallContext) => Promise<CallableOutput<Name>>,
): CallableHandler<Name> {
  const parseInput = createInputParser(fieldSchemas);
  return async (input, { caller, ...context }) => {
    if (caller === null) {
      throw new CallableError('unauthenticated', 'The request has no ID token with an email claim');
    }
    return convertFailure(handler(parseInput(input), { ...context, caller }), context);
  };
}

/** Like `defineCallable`, but also accepts a signed-out caller. */
export function definePublicCallable<Name extends CallableName>(
  fieldSchemas: FieldSchemas<Name>,
  handler: (input: CallableInput<Name>, context: RequestContext) => Promise<CallableOutput<Name>>,
): CallableHandler<Name> {
  const parseInput = createInputParser(fieldSchemas);
  return async (input, context) => convertFailure(handler(parseInput(input), context), context);
}
