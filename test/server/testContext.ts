import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { FakeBackupExporter } from '@/dev/fakes/FakeBackupExporter';
import { FakePushSender } from '@/dev/fakes/FakePushSender';
import type { CallableInput, CallableName } from '@/domain/callables';
import type { Role } from '@/domain/permissions';
import { getMembershipId, type User } from '@/domain/teams/types';
import { CALLABLE_HANDLERS } from '@/functions/src/callables';
import {
  getCollection,
  type ServerCollectionName,
  type ServerDocuments,
} from '@/functions/src/core/collections';
import type { Caller } from '@/functions/src/core/context';
import { routeDeviceRequest } from '@/functions/src/deviceApi/routeDeviceRequest';
import { runScheduledJob, type ScheduledJobName } from '@/functions/src/scheduledJobs';
import {
  buildGreenhouse,
  buildMembership,
  buildOrganisation,
  buildUser,
  NOW,
  ORG_ID,
} from '@/test/builders/organisation';

import { observeOperations, type Operation } from './observeOperations';

afterEach(() => Promise.all(getApps().map((app) => deleteApp(app))));

/** Runs the real handlers in this process, against a new project on the emulators. */
export class TestContext {
  readonly projectId = `demo-${randomUUID().slice(0, 18)}`;
  private readonly app = initializeApp(
    { projectId: this.projectId, serviceAccountId: 'test@example.com' },
    this.projectId,
  );
  readonly firestore = getFirestore(this.app);
  readonly auth = getAuth(this.app);
  readonly pushSender = new FakePushSender();
  readonly backupExporter = new FakeBackupExporter();
  readonly owner = this.buildCaller('owner');
  now = NOW;
  /** Later requests time out when this aborts. */
  signal?: AbortSignal;
  private readonly operations: Operation[] = [];

  constructor() {
    observeOperations(this.firestore, (operation) => this.operations.push(operation));
  }

  advanceTime(durationMs: number) {
    this.now += durationMs;
  }

  buildCaller(userId: string): Caller {
    return { userId, email: `${userId}@example.com`, isEmailVerified: true, authenticatedAt: NOW };
  }

  getRequestContext() {
    const { firestore, auth, pushSender, backupExporter, now, signal } = this;
    return { firestore, auth, pushSender, backupExporter, now, signal };
  }

  /** A null `caller` is signed out. */
  callFunction<Name extends CallableName>(
    name: Name,
    input: CallableInput<Name>,
    caller: Caller | null = this.owner,
  ) {
    return CALLABLE_HANDLERS[name](input, { ...this.getRequestContext(), caller });
  }

  /** A string `body` is sent unchanged; any other value is sent as JSON. */
  sendDeviceRequest(method: string, url: string, bearerToken: string, body: unknown = '') {
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    return routeDeviceRequest(
      {
        method,
        path: pathname,
        query: Object.fromEntries(searchParams),
        authorization: `Bearer ${bearerToken}`,
        rawBody: Buffer.from(typeof body === 'string' ? body : JSON.stringify(body)),
      },
      this.getRequestContext(),
    );
  }

  runJob(jobName: ScheduledJobName) {
    return runScheduledJob(jobName, this.getRequestContext());
  }

  /** Returns the billed Firestore operations that `runRequest` makes. */
  async recordOperations(runRequest: () => Promise<unknown>) {
    const startIndex = this.operations.length;
    await runRequest();
    const operations = this.operations.slice(startIndex);
    const reads = operations.filter((operation) => operation.kind === 'read');
    const writes = operations.filter((operation) => operation.kind === 'write');
    return {
      readCount: reads.length,
      writeCount: writes.length,
      transactionReadCount: reads.filter(({ isInTransaction }) => isInTransaction).length,
      readCollectionNames: reads.map(({ collectionName }) => collectionName),
      writtenPaths: writes.map(({ path }) => path),
    };
  }

  async setDocument<Name extends ServerCollectionName>(
    name: Name,
    document: ServerDocuments[Name],
  ) {
    await this.firestore.collection(name).doc(document.id).set(document);
  }

  async setDocuments<Name extends ServerCollectionName>(
    name: Name,
    documents: ServerDocuments[Name][],
  ) {
    const batch = this.firestore.batch();
    for (const document of documents) {
      batch.set(this.firestore.collection(name).doc(document.id), document);
    }
    await batch.commit();
  }

  async getDocument<Name extends ServerCollectionName>(name: Name, id: string) {
    const snapshot = await getCollection(this.firestore, name).doc(id).get();
    return snapshot.data();
  }

  async listDocuments<Name extends ServerCollectionName>(name: Name) {
    const snapshot = await getCollection(this.firestore, name).get();
    return snapshot.docs.map((document) => document.data());
  }

  /** Stores a User and its Membership. The user's ID is the role's name unless `user` sets it. */
  async addMember(
    role: Role,
    options: { orgId?: string; greenhouseIds?: string[]; user?: Partial<User> } = {},
  ) {
    const { orgId = ORG_ID, greenhouseIds = [] } = options;
    const caller = this.buildCaller(options.user?.id ?? role);
    const { userId, email } = caller;
    const user = buildUser({ id: userId, email, displayName: `Test ${role}`, ...options.user });
    const id = getMembershipId(orgId, userId);
    await Promise.all([
      this.setDocument('users', user),
      this.setDocument(
        'memberships',
        buildMembership({
          id,
          orgId,
          userId,
          email,
          role,
          greenhouseIds,
          displayName: user.displayName,
        }),
      ),
    ]);
    return caller;
  }
}

/** Starts with one organisation (`ORG_ID`), its Owner and one greenhouse (`GREENHOUSE_ID`). */
export async function createTestContext() {
  const context = new TestContext();
  await Promise.all([
    context.setDocument('organisations', buildOrganisation()),
    context.setDocument('greenhouses', buildGreenhouse()),
    context.addMember('owner', {
      user: { pushTokens: [{ platform: 'android', token: 'owner-token' }] },
    }),
  ]);
  return context;
}
