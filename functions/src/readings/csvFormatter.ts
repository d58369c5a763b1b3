import { stringify } from 'csv-stringify/sync';

import type { Device } from '@/domain/devices/types';
import type { Greenhouse } from '@/domain/greenhouses/types';
import type { MetricKey } from '@/domain/metrics';
import { createTimestampFormatter } from '@/domain/readings/localTimestamp';

import type { ExportRow } from './readExportPage';

const LINE_END = '\r\n';

/** The longest timestamp and value of every metric, with their commas and the line end. */
const MAX_VALUE_CELLS_BYTES = 90;

interface CsvFormatter {
  /** The byte order mark and the column names. */
  header: string;
  maxRowBytes: number;
  formatRows: (rows: readonly ExportRow[]) => string;
}

/** A `;` is quoted because spreadsheets of some locales split unquoted text at it. */
function formatNameCells(greenhouseName: string, deviceName: string): string {
  return stringify([[greenhouseName, deviceName]], {
    escape_formulas: true,
    quoted_match: ';',
    eof: false,
  });
}

/** Only names need escaping, so it is done once per device and not once per row. */
export function createCsvFormatter(
  greenhouse: Greenhouse,
  devices: readonly Device[],
  metrics: readonly MetricKey[],
): CsvFormatter {
  const formatTimestamp = createTimestampFormatter(greenhouse.timezone);
  const nameCellsByDevice = new Map(
    devices.map((device) => [device.id, formatNameCells(greenhouse.name, device.name)]),
  );
  const nameByteCounts = [...nameCellsByDevice.values()].map((cells) => Buffer.byteLength(cells));

  function formatRow({ deviceId, ts, valueCells }: ExportRow): string {
    const nameCells = nameCellsByDevice.get(deviceId);
    if (nameCells === undefined) throw new Error(`devices/${deviceId} does not exist`);
    return `${nameCells},${formatTimestamp(ts)},${valueCells}${LINE_END}`;
  }

  return {
    header: stringify([['greenhouse', 'device', 'timestamp', ...metrics]], {
      bom: true,
      record_delimiter: LINE_END,
    }),
    maxRowBytes: Math.max(0, ...nameByteCounts) + MAX_VALUE_CELLS_BYTES,
    // Concatenation copies each cell once, and takes half the time of `join`.
    formatRows: (rows) => rows.reduce((csv, row) => csv + formatRow(row), ''),
  };
}
