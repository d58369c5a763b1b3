import type { LogTargetType } from '@/domain/usageLog/types';

import type { DocumentQuery } from './documentQuery';
import type { PageOptions } from './pageQueries';

export const LOG_PAGE_OPTIONS: PageOptions<'logEntries'> = {
  orderBy: ['ts', 'desc'],
  pageSize: 40,
};

/** Selects the entries that have no user. A generated user ID has 28 characters, so none equals it. */
export const AUTOMATIC_ACTOR = 'automatic';

/** Narrower than the target type `equipment`, whose entries are mostly automatic switches. */
export const MANUAL_SWITCH_TYPE = 'manualSwitch';

/** Null means no filter. */
export interface LogFilters {
  /** A user ID or `AUTOMATIC_ACTOR`. */
  actor: string | null;
  type: LogTargetType | typeof MANUAL_SWITCH_TYPE | null;
}

/** Only an Owner of the organisation can run this query. */
export function buildLogQuery(
  orgId: string,
  { actor, type }: LogFilters,
): DocumentQuery<'logEntries'> {
  const filters: DocumentQuery<'logEntries'>['filters'] = [['orgId', '==', orgId]];
  if (actor !== null) filters.push(['userId', '==', actor === AUTOMATIC_ACTOR ? null : actor]);
  if (type === MANUAL_SWITCH_TYPE) filters.push(['action', '==', 'switchEquipment']);
  else if (type !== null) filters.push(['targetType', '==', type]);
  return { collectionName: 'logEntries', filters };
}
