import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, v1 } from 'firebase-admin/firestore';
import { defineString } from 'firebase-functions/params';

import { createBackupExporter } from './backup/createBackupExporter';
import type { ServerServices } from './core/context';
import { createFunctions } from './createFunctions';
import { createPushSender, PUSH_SECRETS } from './push/createPushSender';

const backupBucket = defineString('BACKUP_BUCKET', {
  description: 'Name of the Cloud Storage bucket for the daily backup, without gs://',
});

const app = initializeApp();
let services: ServerServices | undefined;

function getServices(): ServerServices {
  services ??= {
    firestore: getFirestore(app),
    auth: getAuth(app),
    pushSender: createPushSender(app),
    backupExporter: createBackupExporter(() => new v1.FirestoreAdminClient(), backupBucket.value()),
  };
  return services;
}

// Cloud Functions finds each function by its export name, which `export` cannot compute.
module.exports = createFunctions(getServices, PUSH_SECRETS);
