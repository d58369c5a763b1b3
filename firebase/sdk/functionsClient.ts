import { httpsCallable, type Functions } from 'firebase/functions';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';
import { SECOND_MS } from '@/domain/time';

import type { FunctionsClient } from '../backend';
import { wrapSdkCall } from './sdkErrors';

/** The server's own timeout of 30 s, plus a cold start. The SDK's default is 70 s. */
const CALL_TIMEOUT_MS = 40 * SECOND_MS;
/** A user who is stopping a pump must learn early that the server has not answered. */
const SWITCH_TIMEOUT_MS = 15 * SECOND_MS;

export function createFunctionsClient(functions: Functions): FunctionsClient {
  async function callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>> {
    const timeout = name === 'switchEquipment' ? SWITCH_TIMEOUT_MS : CALL_TIMEOUT_MS;
    const callable = httpsCallable<CallableInput<Name>, CallableOutput<Name>>(functions, name, {
      timeout,
    });
    const { data } = await callable(input);
    return data;
  }

  return { callFunction: wrapSdkCall(callFunction) };
}
