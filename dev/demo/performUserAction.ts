import type { EquipmentKind } from '@/domain/control/equipment/types';
import { SENSOR_METRIC_KEYS } from '@/domain/metrics';
import { DAY_MS } from '@/domain/time';
import { getCollection } from '@/functions/src/core/collections';

import type { DemoServer } from './DemoServer';
import type { SeededGreenhouse } from './setUpGreenhouse';
import type { UserAction } from './types';

function getEquipmentId({ equipment }: SeededGreenhouse, kind: EquipmentKind): string {
  const match = equipment.find((item) => item.kind === kind);
  if (!match) throw new Error(`The scenario has no equipment of kind ${kind}`);
  return match.equipmentId;
}

async function acknowledgeOpenAlerts(server: DemoServer, greenhouseId: string): Promise<void> {
  const openAlerts = await getCollection(server.services.firestore, 'alerts')
    .where('greenhouseId', '==', greenhouseId)
    .where('status', '==', 'open')
    .get();
  for (const { id } of openAlerts.docs) {
    await server.callFunction('operator', 'acknowledgeAlert', { alertId: id });
  }
}

export function performUserAction(
  server: DemoServer,
  greenhouse: SeededGreenhouse,
  action: UserAction,
): Promise<unknown> {
  const { greenhouseId } = greenhouse;
  switch (action.type) {
    case 'runEquipment':
      return server.callFunction('operator', 'switchEquipment', {
        equipmentId: getEquipmentId(greenhouse, action.kind),
        action: 'on',
        durationMin: action.durationMin,
      });
    case 'restoreAutoMode':
      return server.callFunction('operator', 'setEquipmentMode', {
        equipmentId: getEquipmentId(greenhouse, action.kind),
        mode: 'auto',
      });
    case 'updateThreshold':
      return server.callFunction('manager', 'updateThresholds', {
        greenhouseId,
        thresholds: [action.threshold],
      });
    case 'acknowledgeAlerts':
      return acknowledgeOpenAlerts(server, greenhouseId);
    case 'exportLastDay':
      return server.callFunction('manager', 'exportReadings', {
        greenhouseId,
        startTime: new Date(action.time - DAY_MS).toISOString(),
        endTime: new Date(action.time).toISOString(),
        metrics: [...SENSOR_METRIC_KEYS],
      });
  }
}
