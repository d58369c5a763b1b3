import Joi from 'joi';

import {
  IDENTITY_CALIBRATION,
  isSameCalibration,
  validateCalibration,
} from '@/domain/devices/calibration';
import { SENSOR_METRIC_KEYS } from '@/domain/metrics';

import { defineCallable } from '../core/defineCallable';
import { assertNoFieldErrors } from '../core/fieldErrors';
import { writeLogEntry } from '../core/logEntries';
import { idSchema } from '../core/schemas';
import { runTransaction } from '../core/transaction';
import { getDeviceLogTarget, requireDeviceAccess } from './deviceAccess';

/** Applies to the readings that arrive from now on; stored readings do not change. */
export const calibrateDevice = defineCallable<'calibrateDevice'>(
  {
    deviceId: idSchema,
    metric: Joi.valid(...SENSOR_METRIC_KEYS),
    calibration: Joi.object({ scale: Joi.number(), offset: Joi.number() }).allow(null),
  },
  ({ deviceId, metric, calibration }, context) =>
    runTransaction(context, async (transaction) => {
      if (calibration !== null) assertNoFieldErrors(validateCalibration(calibration), calibration);
      const { device, ...access } = await requireDeviceAccess(
        transaction,
        deviceId,
        'calibrateDevices',
      );
      const { [metric]: before = null, ...otherCalibrations } = device.calibrations;
      const after =
        calibration && !isSameCalibration(calibration, IDENTITY_CALIBRATION) ? calibration : null;
      if (isSameCalibration(before ?? IDENTITY_CALIBRATION, after ?? IDENTITY_CALIBRATION)) {
        return null;
      }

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
