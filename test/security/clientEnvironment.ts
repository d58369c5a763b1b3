import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment, type RulesTestContext } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import type { CallerName } from './callers';
import { createSecurityContext } from './securityContext';

export type ClientFirestore = ReturnType<RulesTestContext['firestore']>;
export type ClientEnvironment = Awaited<ReturnType<typeof createClientEnvironment>>;

// The SDK logs a warning for each write that these tests expect to be denied.
setLogLevel('error');

/** Connects the client SDK, under the real rules file, to the data of `createSecurityContext`. */
export async function createClientEnvironment() {
  const context = await createSecurityContext();
  const environment = await initializeTestEnvironment({
    projectId: context.projectId,
    firestore: { rules: readFileSync(join(__dirname, '../../firestore.rules'), 'utf8') },
  });
  const clients = new Map<CallerName, ClientFirestore>();

  function createClient(callerName: CallerName) {
    if (callerName === 'signedOut') return environment.unauthenticatedContext().firestore();
    const claims = { email: context.buildCaller(callerName).email, email_verified: true };
    return environment.authenticatedContext(callerName, claims).firestore();
  }

  function getClient(callerName: CallerName) {
    const client = clients.get(callerName) ?? createClient(callerName);
    clients.set(callerName, client);
    return client;
  }

  return { context, getClient, closeClients: () => environment.cleanup() };
}
