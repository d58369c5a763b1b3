import type { Query } from 'firebase-admin/firestore';

import type { Device } from '@/domain/devices/types';

/** The greenhouse's devices that have not been removed. */
export function buildActiveDevicesQuery(
  devices: Query<Device>,
  greenhouseId: string,
): Query<Device> {
  return devices.where('greenhouseId', '==', greenhouseId).where('removedAt', '==', null);
}
