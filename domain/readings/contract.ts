import type { Callable, IdempotentInput } from '../callableTypes';
import type { MetricKey } from '../metrics';
import type { TimeRange } from '../time';

/** Every page of an export repeats the same input, with the previous page's `nextCursor`. */
export interface ExportReadingsInput extends IdempotentInput {
  greenhouseId: string;
  /** ISO 8601. The range includes `startTime` and excludes `endTime`. */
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
