import type { Membership } from '@/domain/teams/types';

import type { Transaction } from '../../core/transaction';
import { revokeMemberInvites } from '../invites/revocation';
import { writeMemberLogEntry } from '../logEntries';
import { describeAccess } from '../memberAccess';
import { requireOtherOwner } from './requireOtherOwner';

export async function deleteMembership(
  transaction: Transaction,
  actor: Membership,
  member: Membership,
  action: 'removeMember' | 'leaveOrganisation' | 'deleteAccount',
): Promise<void> {
  if (member.role === 'owner') await requireOtherOwner(transaction, member);

  transaction.deleteDocument('memberships', member.id);
  await revokeMemberInvites(transaction, actor, member);
  writeMemberLogEntry(transaction, actor, member, {
    action,
    detail: { before: await describeAccess(transaction, member) },
  });
}
