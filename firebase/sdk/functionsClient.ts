import { httpsCallable, type Functions } from 'firebase/functions';

import type { CallableInput, CallableName, CallableOutput } from '@/domain/callables';

import type { FunctionsClient } from '../backend';
import { wrapSdkCall } from './sdkErrors';

export function createFunctionsClient(functions: Functions): FunctionsClient {
  async function callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
  ): Promise<CallableOutput<Name>> {
    const callable = httpsCallable<CallableInput<Name>, CallableOutput<Name>>(functions, name);
    const { data } = await callable(input);
    return data;
  }

  return { callFunction: wrapSdkCall(callFunction) };
}
