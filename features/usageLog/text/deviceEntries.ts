import type { DeviceLogDetails } from '@/domain/devices/contract';
import type { Calibration } from '@/domain/devices/types';
import { formatCalibration } from '@/features/devices/calibrationInput';
import { formatNumber, MISSING_VALUE } from '@/i18n/numberFormat';

import {
  listChanges,
  type EntryDescribers,
  type EntryTextContext,
  type FieldValues,
} from './entryText';

function formatCalibrationFields(
  _context: EntryTextContext,
  calibration: Calibration | null,
): FieldValues {
  return { calibration: calibration && formatCalibration(calibration) };
}

export const DEVICE_DESCRIBERS: EntryDescribers<keyof DeviceLogDetails> = {
  createDevice: () => ({ sentenceKey: 'usageLog.entries.createDevice' }),
  renameDevice: (_context, names) => ({
    sentenceKey: 'usageLog.entries.renameDevice',
    values: names,
  }),
  removeDevice: () => ({ sentenceKey: 'usageLog.entries.removeDevice' }),
  renewPairingCode: () => ({ sentenceKey: 'usageLog.entries.renewPairingCode' }),
  rotateDeviceSecret: () => ({ sentenceKey: 'usageLog.entries.rotateDeviceSecret' }),
  calibrateDevice: (context, detail) => ({
    sentenceKey: `usageLog.entries.${detail.after === null ? 'removeCalibration' : 'calibrateDevice'}`,
    values: {
      metric: context.formatters.getMetricNameInSentence(detail.metric, context.greenhouseType),
    },
    changes: listChanges(context, detail, formatCalibrationFields),
  }),
  rejectMetricValue: ({ formatters, greenhouseType }, { metric, reason, receivedValue }) => ({
    sentenceKey: `usageLog.entries.rejectMetricValue.${reason}`,
    values: {
      metric: formatters.getMetricNameInSentence(metric, greenhouseType),
      value: receivedValue === null ? MISSING_VALUE : formatNumber(receivedValue),
    },
  }),
};
