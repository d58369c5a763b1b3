import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/callables';

import type { Backend } from '../backend';
import { createAuthClient } from './authClient';
import { authPersistence } from './authPersistence';
import { createDatabaseClient } from './databaseClient';
import { createFunctionsClient } from './functionsClient';

interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function initializeFirebase(options: FirebaseOptions): FirebaseServices {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export function createBackend({ auth, firestore, functions }: FirebaseServices): Backend {
  return {
    auth: createAuthClient(auth),
    ...createDatabaseClient(firestore),
    ...createFunctionsClient(functions),
  };
}
