import type { Alert, Threshold } from './alerts/types';
import type { Command } from './control/commands/types';
import type { Equipment, EquipmentRunsDocument } from './control/equipment/types';
import type { Rule } from './control/rules/types';
import type { Device } from './devices/types';
import type { Greenhouse } from './greenhouses/types';
import type { DayDocument, MonthDocument } from './readings/types';
import type { Invite, Membership, Organisation, User } from './teams/types';
import type { LogEntry } from './usageLog/types';

/** The collections that the app reads. Every document repeats its ID in the field `id`. */
export interface CollectionDocuments {
  organisations: Organisation;
  memberships: Membership;
  users: User;
  invites: Invite;
  greenhouses: Greenhouse;
  devices: Device;
  equipment: Equipment;
  equipmentRuns: EquipmentRunsDocument;
  readings: DayDocument;
  hourlyReadings: MonthDocument;
  thresholds: Threshold;
  rules: Rule;
  commands: Command;
  alerts: Alert;
  logEntries: LogEntry;
}

export type CollectionName = keyof CollectionDocuments;
