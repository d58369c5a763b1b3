import { clipPeriods, mergePeriods, sumDurationsMs } from '../../periods';
import { assertFormatVersion, FORMAT_VERSION } from '../../readings/formatVersion';
import { getMonthDocumentId, getMonthStart } from '../../readings/monthDocument';
import { DAY_MS, HOUR_MS, SECOND_MS, type EpochMs, type TimeRange } from '../../time';
import type { Equipment, EquipmentRunsDocument } from './types';

/** Above the 22,320 runs of a 1-minute cycle, and at most about 400 KB of `rows`. */
export const MAX_RUNS_PER_MONTH = 25_000;

/** `rows` is a JSON array of these, in time order. The offset counts from `monthStart`. */
type RunRow = [offsetSeconds: number, durationSeconds: number];

type RunOwner = Pick<Equipment, 'id' | 'orgId' | 'greenhouseId'>;

interface RunSummary {
  periods: TimeRange[];
  totalHours: number;
}

function decodeRows(document: EquipmentRunsDocument): RunRow[] {
  assertFormatVersion(document);
  return JSON.parse(document.rows) as RunRow[];
}

function decodeRuns(document: EquipmentRunsDocument): TimeRange[] {
  return decodeRows(document).map(([offsetSeconds, durationSeconds]) => {
    const startTime = document.monthStart + offsetSeconds * SECOND_MS;
    return { startTime, endTime: startTime + durationSeconds * SECOND_MS };
  });
}

/** The ID of the document that holds `run`, which lies inside one UTC month. */
export function getRunsDocumentId(equipmentId: string, run: TimeRange): string {
  return getMonthDocumentId(equipmentId, run.startTime);
}

export function splitRunByMonth(run: TimeRange): TimeRange[] {
  const nextMonthStart = getMonthStart(getMonthStart(run.startTime) + 31 * DAY_MS);
  if (run.endTime <= nextMonthStart) return [run];
  return [
    { startTime: run.startTime, endTime: nextMonthStart },
    ...splitRunByMonth({ startTime: nextMonthStart, endTime: run.endTime }),
  ];
}

/** Appends `run`, which lies inside one UTC month, to that month's document or to a new one. */
export function appendRun(
  equipment: RunOwner,
  document: EquipmentRunsDocument | null,
  run: TimeRange,
): EquipmentRunsDocument {
  const monthStart = getMonthStart(run.startTime);
  const offsetSeconds = Math.round((run.startTime - monthStart) / SECOND_MS);
  const durationSeconds = Math.round((run.endTime - monthStart) / SECOND_MS) - offsetSeconds;
  const rows = document === null ? [] : decodeRows(document);
  const lastRow = rows.at(-1);
  // At the limit, the duration is added to the last row, so the month's total stays correct.
  if (lastRow && rows.length >= MAX_RUNS_PER_MONTH) lastRow[1] += durationSeconds;
  else rows.push([offsetSeconds, durationSeconds]);

  return {
    id: getRunsDocumentId(equipment.id, run),
    orgId: equipment.orgId,
    greenhouseId: equipment.greenhouseId,
    formatVersion: FORMAT_VERSION,
    equipmentId: equipment.id,
    monthStart,
    rows: JSON.stringify(rows),
  };
}

/** The confirmed run up to `time`, or up to the moment at which the controller stopped it. */
export function getCurrentRun(equipment: Equipment, time: EpochMs): TimeRange | null {
  const endTime = Math.min(time, equipment.runEndsAt ?? Infinity);
  const hasRun = equipment.state === 'on' && endTime > equipment.stateSince;
  return hasRun ? { startTime: equipment.stateSince, endTime } : null;
}

/** The runs inside `range`, one in progress included. Other equipment's documents are ignored. */
export function summariseRuns(
  equipment: Equipment,
  documents: readonly EquipmentRunsDocument[],
  range: TimeRange,
  now: EpochMs,
): RunSummary {
  const runs = documents
    .filter(({ equipmentId }) => equipmentId === equipment.id)
    .flatMap(decodeRuns);
  const currentRun = getCurrentRun(equipment, now);
  const periods = mergePeriods(clipPeriods(currentRun ? [...runs, currentRun] : runs, range));
  return { periods, totalHours: sumDurationsMs(periods) / HOUR_MS };
}
