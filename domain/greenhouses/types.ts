import type { OrganisationDocument } from '../documents';
import type { EpochMs, TimeOfDay } from '../time';

export const MAX_GREENHOUSES_PER_ORGANISATION = 200;

export const GREENHOUSE_TYPES = ['soil', 'hydroponic'] as const;
export type GreenhouseType = (typeof GREENHOUSE_TYPES)[number];

/** Night limits apply outside these hours. */
export interface DayHours {
  from: TimeOfDay;
  to: TimeOfDay;
}

export const DEFAULT_DAY_HOURS: DayHours = { from: '06:00', to: '18:00' };

export interface GreenhouseSettings {
  name: string;
  type: GreenhouseType;
  /** An IANA time zone name. */
  timezone: string;
}

export interface Greenhouse extends OrganisationDocument, GreenhouseSettings {
  dayHours: DayHours;
  createdAt: EpochMs;
}

/** Remains until every document of the deleted greenhouse or organisation has been removed. */
export interface PendingDeletion extends OrganisationDocument {
  /** Null when the whole organisation is being deleted. */
  greenhouseId: string | null;
  createdAt: EpochMs;
}
