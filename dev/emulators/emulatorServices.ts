import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { ServerServices } from '@/functions/src/core/context';

import { FakeBackupExporter } from '../fakes/FakeBackupExporter';
import { FakePushSender } from '../fakes/FakePushSender';
import { LOOPBACK_ADDRESS, type Environment } from './environments';

/** Connects this process's Admin SDK to the emulators. Call it once per process. */
export function createEmulatorServices({
  projectId,
  config: { emulators },
}: Environment): ServerServices {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_ADDRESS}:${emulators.firestore.port}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_ADDRESS}:${emulators.auth.port}`;
  // Without this variable and `serviceAccountId`, the SDK queries Google Cloud's metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId, serviceAccountId: 'emulator@example.com' });
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    pushSender: new FakePushSender(),
    backupExporter: new FakeBackupExporter(),
  };
}
