import type { LogAction, LogDetails } from '@/domain/usageLog/types';

import { ALERT_DESCRIBERS } from './alertEntries';
import { DEVICE_DESCRIBERS } from './deviceEntries';
import type { EntryDescribers, EntryText, EntryTextContext } from './entryText';
import { EQUIPMENT_DESCRIBERS } from './equipmentEntries';
import { GREENHOUSE_DESCRIBERS } from './greenhouseEntries';
import { RULE_DESCRIBERS } from './ruleEntries';
import { TEAM_DESCRIBERS } from './teamEntries';

const DESCRIBERS: EntryDescribers<LogAction> = {
  ...ALERT_DESCRIBERS,
  ...DEVICE_DESCRIBERS,
  ...EQUIPMENT_DESCRIBERS,
  ...GREENHOUSE_DESCRIBERS,
  ...RULE_DESCRIBERS,
  ...TEAM_DESCRIBERS,
};

export function describeEntry<Action extends LogAction>(
  context: EntryTextContext,
  {
    action,
    detail,
    targetName,
  }: { action: Action; detail: LogDetails[Action]; targetName: string },
): EntryText {
  // The server can be newer than an installed app, and log actions that the app does not know.
  if (!(action in DESCRIBERS)) return { sentenceKey: 'usageLog.entries.unknownAction' };
  return DESCRIBERS[action](context, detail, targetName);
}
