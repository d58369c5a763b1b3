import type { DevCallableName, DevCallables } from '../functions/contract';
import { getFunctionUrl, type Environment } from './environments';

/** Speaks the callable HTTP protocol. Rejects with the server's reply if the call is refused. */
export async function postCallable<Output>(
  environment: Environment,
  callableName: string,
  input: unknown,
  idToken?: string,
): Promise<Output> {
  const response = await fetch(getFunctionUrl(environment, callableName), {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data: input }),
  });
  if (!response.ok) {
    throw new Error(`${callableName} returned ${response.status}: ${await response.text()}`);
  }
  const { result } = (await response.json()) as { result: Output };
  return result;
}

export function callDevFunction<Name extends DevCallableName>(
  environment: Environment,
  callableName: Name,
  input: DevCallables[Name]['input'],
): Promise<DevCallables[Name]['output']> {
  return postCallable(environment, callableName, input);
}
