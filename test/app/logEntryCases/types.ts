import type { LogAction, LogDetails } from '@/domain/usageLog/types';

interface LogEntryCase<Action extends LogAction> {
  detail: LogDetails[Action];
  /** The expected lines. */
  en: string[];
  th: string[];
}

/** Requires at least one case for each action. */
export type LogEntryCases<Action extends LogAction> = {
  [Key in Action]: [LogEntryCase<Key>, ...LogEntryCase<Key>[]];
};
