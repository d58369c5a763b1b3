import { useState } from 'react';

import type { MemberAccess } from '@/domain/permissions';
import type { EmailList } from '@/domain/teams/emailList';
import { useCallable } from '@/hooks/useCallable';
import { useMembership } from '@/hooks/useSession';

import { mapWithConcurrencyLimit } from '../mapWithConcurrencyLimit';
import { createRefusedResult, mergeResults, type InviteResult } from './inviteResults';

type BatchState =
  | { status: 'editing' | 'done' }
  | { status: 'sending'; completedCount: number; totalCount: number };

interface InviteBatch {
  state: BatchState;
  /** Includes the invites of earlier attempts. */
  results: InviteResult[];
  createInvites: (emailList: EmailList, access: MemberAccess) => Promise<void>;
  resumeEditing: () => void;
}

export function useInviteBatch(): InviteBatch {
  const { orgId } = useMembership();
  const createInvite = useCallable('createInvite', { showsErrorToast: false });
  const [state, setState] = useState<BatchState>({ status: 'editing' });
  const [results, setResults] = useState<InviteResult[]>([]);

  async function inviteAddress(email: string, access: MemberAccess): Promise<InviteResult> {
    const result = await createInvite.call({ orgId, email, ...access });
    if (result.status === 'success') return { entry: email, status: 'invited', ...result.output };
    return createRefusedResult(email, result.status === 'failure' ? result.reason : 'unknown');
  }

  async function createInvites(
    { emails, invalidEntries }: EmailList,
    access: MemberAccess,
  ): Promise<void> {
    let completedCount = 0;
    const totalCount = emails.length;
    setState({ status: 'sending', completedCount, totalCount });
    const sentResults = await mapWithConcurrencyLimit(emails, async (email) => {
      const result = await inviteAddress(email, access);
      completedCount += 1;
      setState({ status: 'sending', completedCount, totalCount });
      return result;
    });
    const invalidResults = invalidEntries.map((entry): InviteResult => ({
      entry,
      status: 'emailInvalid',
    }));
    setResults(mergeResults(results, [...invalidResults, ...sentResults]));
    setState({ status: 'done' });
  }

  return { state, results, createInvites, resumeEditing: () => setState({ status: 'editing' }) };
}
