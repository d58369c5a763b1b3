import type { Callable } from '../callableTypes';
import type { MetricKey } from '../metrics';
import type { TimeRange } from '../time';

export interface ExportReadingsInput {
  greenhouseId: string;
  /** ISO 8601. */
  startTime: string;
  endTime: string;
  metrics: MetricKey[];
  cursor?: string | null;
}

export interface ReadingCallables {
  exportReadings: Callable<
    ExportReadingsInput,
    { csv: string; nextCursor: string | null; rowCount: number; completedFraction: number }
  >;
}

export type ReadingErrorReason = 'exportRangeTooLong' | 'exportCursorInvalid';

export interface ReadingLogDetails {
  exportReadings: TimeRange & { metrics: MetricKey[]; timezone: string };
}
