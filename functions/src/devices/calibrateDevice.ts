import Joi from 'joi';

import {
  IDENTITY_CALIBRATION,
  isSameCalibration,
  validateCalibration,
} from '@/domain/devices/calibration';
import type { Calibration } from '@/domain/devices/types';
import { SENSOR_METRIC_KEYS } from '@/domain/metrics';

import { defineCallable } from '../core/defineCallable';
import { writeLogEntry } from '../core/logEntries';
import { idSchema } from '../core/schemas';
import { runTransaction } from '../core/transaction';
import { getDeviceLogTarget, requireDeviceAccess } from './deviceAccess';

const calibrationSchema = Joi.object({ scale: Joi.number(), offset: Joi.number() }).custom(
  (calibration: Calibration, helpers) => {
    const [error] = Object.values(validateCalibration(calibration));
    if (error === undefined) return calibration;
    const { scale, offset } = calibration;
    return helpers.message({
      custom: `{{#label}} with scale ${scale} and offset ${offset} is invalid: ${error}`,
    });
  },
);

/** Applies to the readings that arrive from now on; stored readings do not change. */
export const calibrateDevice = defineCallable<'calibrateDevice'>(
  {
    deviceId: idSchema,
    metric: Joi.valid(...SENSOR_METRIC_KEYS),
    calibration: calibrationSchema.allow(null),
  },
  ({ deviceId, metric, calibration }, context) =>
    runTransaction(context, async (transaction) => {
      const { device, ...access } = await requireDeviceAccess(
        transaction,
        deviceId,
        'calibrateDevices',
      );
      const { [metric]: before = null, ...otherCalibrations } = device.calibrations;
      const after =
        calibration && !isSameCalibration(calibration, IDENTITY_CALIBRATION) ? calibration : null;
      if (isSameCalibration(before ?? IDENTITY_CALIBRATION, after ?? IDENTITY_CALIBRATION))
        return null;

      transaction.updateDocument('devices', deviceId, {
        calibrations: after ? { ...otherCalibrations, [metric]: after } : otherCalibrations,
      });
      writeLogEntry(transaction, access, {
        ...getDeviceLogTarget(device),
        action: 'calibrateDevice',
        detail: { metric, before, after },
      });
      return null;
    }),
);
