import type { Greenhouse } from '@/domain/greenhouses/types';
import type { Membership } from '@/domain/teams/types';
import type { LogEntry, LogEvent } from '@/domain/usageLog/types';

import type { Transaction } from './transaction';

/** Who acted, and where. The server itself acts without a `membership`. */
type LogScope =
  | { membership: Membership; greenhouse?: Greenhouse }
  | { membership?: undefined; greenhouse: Greenhouse };

export type LogTarget = Pick<LogEntry, 'targetType' | 'targetId' | 'targetName'>;

export function writeLogEntry(
  transaction: Transaction,
  scope: LogScope,
  event: LogEvent & LogTarget,
): void {
  transaction.setDocument('logEntries', {
    ...event,
    id: transaction.createDocumentId('logEntries'),
    orgId: scope.membership ? scope.membership.orgId : scope.greenhouse.orgId,
    userId: scope.membership?.userId ?? null,
    userName: scope.membership?.displayName ?? null,
    greenhouseName: scope.greenhouse?.name ?? null,
    ts: transaction.context.now,
  });
}
