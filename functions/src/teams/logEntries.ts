import type { Invite, Membership } from '@/domain/teams/types';
import type { LogEvent } from '@/domain/usageLog/types';

import { writeLogEntry } from '../core/logEntries';
import type { Transaction } from '../core/transaction';

export function writeMemberLogEntry(
  transaction: Transaction,
  actor: Membership,
  member: Membership,
  event: LogEvent,
): void {
  writeLogEntry(
    transaction,
    { membership: actor },
    { ...event, targetType: 'member', targetId: member.userId, targetName: member.displayName },
  );
}

export function writeInviteLogEntry(
  transaction: Transaction,
  actor: Membership,
  invite: Invite,
  event: LogEvent,
): void {
  writeLogEntry(
    transaction,
    { membership: actor },
    { ...event, targetType: 'invite', targetId: invite.id, targetName: invite.email },
  );
}
