import type { Greenhouse } from '@/domain/greenhouses/types';
import { getSelectionDates, resolveRange, type RangeSelection } from '@/domain/history/ranges';
import type { MetricKey } from '@/domain/metrics';
import type { ExportReadingsInput } from '@/domain/readings/contract';
import type { EpochMs } from '@/domain/time';

/** At up to 4 bytes a character, this leaves room for the dates in a 255-byte file name. */
const MAX_FILE_STEM_LENGTH = 55;

interface ExportSettings {
  greenhouse: Greenhouse;
  selection: RangeSelection;
  metrics: MetricKey[];
}

export interface ExportRequest {
  fileName: string;
  input: Omit<ExportReadingsInput, 'requestId' | 'cursor'>;
}

/** Keeps the letters, marks and digits of any script; everything else separates words. */
function createFileStem(greenhouseName: string): string {
  const words = greenhouseName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['Tonkla'];
  return [...words.join('-')].slice(0, MAX_FILE_STEM_LENGTH).join('');
}

/** Fixes the range at `now`, because a preset would otherwise move between pages. */
export function createExportRequest(
  { greenhouse, selection, metrics }: ExportSettings,
  now: EpochMs,
): ExportRequest {
  const { startTime, endTime } = resolveRange(selection, greenhouse.timezone, now);
  const { startDate, endDate } = getSelectionDates(selection, greenhouse.timezone, now);
  const dates = startDate === endDate ? startDate : `${startDate}_${endDate}`;
  return {
    fileName: `${createFileStem(greenhouse.name)}_${dates}.csv`,
    input: {
      greenhouseId: greenhouse.id,
      startTime: new Date(startTime).toISOString(),
      endTime: new Date(endTime).toISOString(),
      metrics,
    },
  };
}
