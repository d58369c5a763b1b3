import type { Alert, AlertCause, AlertKey } from './types';

export function getAlertKey(cause: AlertCause): AlertKey {
  switch (cause.kind) {
    case 'threshold':
      return `${cause.bound}_${cause.metric}`;
    case 'offline':
      return 'offline';
    case 'sensorFault':
      return `sensorFault_${cause.metric}`;
    case 'equipmentFault':
      return `equipmentFault_${cause.equipmentId}_${cause.failedAction}`;
  }
}

export function getAlertCause(alert: Alert): AlertCause {
  const {
    id,
    orgId,
    greenhouseId,
    status,
    deviceId,
    deviceName,
    openedAt,
    ackBy,
    ackByName,
    ackAt,
    resolvedAt,
    ...cause
  } = alert;
  return cause;
}
