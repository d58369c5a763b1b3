import type { FailureReason } from '@/firebase/backendError';

/** `entry` is a normalised address, or text that could not be parsed as one. */
export type InviteResult = { entry: string } & (
  | { status: 'invited'; inviteId: string }
  | { status: 'alreadyInvited' | 'alreadyMember' | 'emailInvalid' }
  | { status: 'failed'; reason: FailureReason }
);

/** The results that need the Owner's attention come first. */
const STATUS_ORDER: InviteResult['status'][] = [
  'emailInvalid',
  'failed',
  'alreadyMember',
  'alreadyInvited',
  'invited',
];

export function createRefusedResult(entry: string, reason: FailureReason): InviteResult {
  if (reason === 'alreadyInvited' || reason === 'alreadyMember') return { entry, status: reason };
  return { entry, status: 'failed', reason };
}

function sortResults(results: InviteResult[]): InviteResult[] {
  return STATUS_ORDER.flatMap((status) => results.filter((result) => result.status === status));
}

export function hasPendingInvite({ status }: InviteResult): boolean {
  return status === 'invited' || status === 'alreadyInvited';
}

function hasFailed({ status }: InviteResult): boolean {
  return status === 'emailInvalid' || status === 'failed';
}

export function listFailedEntries(results: InviteResult[]): string[] {
  return results.filter(hasFailed).map(({ entry }) => entry);
}

/** Replaces the failures in `previousResults`, so that one message covers both attempts. */
export function mergeResults(
  previousResults: InviteResult[],
  newResults: InviteResult[],
): InviteResult[] {
  const retainedResults = previousResults.filter(
    (result) => !hasFailed(result) && !newResults.some(({ entry }) => entry === result.entry),
  );
  return sortResults([...retainedResults, ...newResults]);
}
