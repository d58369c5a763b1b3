import { v1 } from 'firebase-admin/firestore';

const clientPrototype = v1.FirestoreClient.prototype;

/**
 * Leaves the database as it would be if the process died after `commitCount` commits of
 * `runOperation`. The operation's result is discarded, as its reply would be lost.
 */
export async function crashAfterCommits(commitCount: number, runOperation: () => Promise<unknown>) {
  const sendCommit = clientPrototype.commit;
  const spy = jest.spyOn(clientPrototype, 'commit').mockRejectedValue(new Error('Process crashed'));
  for (let index = 0; index < commitCount; index++) spy.mockImplementationOnce(sendCommit);
  await Promise.allSettled([runOperation()]);
  spy.mockRestore();
}

/** Returns the result of `runOperation`, and the writes that it sent in Firestore's API format. */
export async function recordWrites<Result>(runOperation: () => Promise<Result>) {
  const spy = jest.spyOn(clientPrototype, 'commit');
  try {
    const result = await runOperation();
    return { result, writes: spy.mock.calls.flatMap(([request]) => request.writes ?? []) };
  } finally {
    spy.mockRestore();
  }
}
