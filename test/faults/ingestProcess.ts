// Handles one device request, and sends itself SIGKILL after `commitCount` commits.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, v1 } from 'firebase-admin/firestore';

import { FakeBackupExporter } from '@/dev/fakes/FakeBackupExporter';
import { FakePushSender } from '@/dev/fakes/FakePushSender';
import { createHandlerTransport } from '@/dev/simulator/handlerTransport';

const { projectId, now, request, commitCount } = JSON.parse(process.argv[2]);
const app = initializeApp({ projectId, serviceAccountId: 'test@example.com' });
const pushSender = new FakePushSender();
const context = {
  firestore: getFirestore(app),
  auth: getAuth(app),
  pushSender,
  backupExporter: new FakeBackupExporter(),
  now,
};

/** Prints the count of sent pushes for the parent process. The result never settles. */
function killProcess() {
  return new Promise<never>(() => {
    process.stdout.write(String(pushSender.sentPushes.length), () => {
      process.kill(process.pid, 'SIGKILL');
    });
  });
}

const sendCommit = v1.FirestoreClient.prototype.commit;
let startedCommitCount = 0;
v1.FirestoreClient.prototype.commit = function (...args) {
  startedCommitCount += 1;
  return startedCommitCount > commitCount ? killProcess() : sendCommit.apply(this, args);
};

void createHandlerTransport(() => context)(request).then(killProcess);
