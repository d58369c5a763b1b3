import { canAccessAllGreenhouses, type MemberAccess } from '@/domain/permissions';
import type { AccessDescription } from '@/domain/teams/types';

import { CallableError } from '../core/errors';
import type { Transaction } from '../core/transaction';

export async function requireGreenhousesInOrganisation(
  transaction: Transaction,
  orgId: string,
  greenhouseIds: string[],
): Promise<void> {
  const greenhouses = await transaction.getExistingDocuments('greenhouses', greenhouseIds);
  const unknownId = greenhouseIds.find(
    (id) => !greenhouses.some((greenhouse) => greenhouse.id === id && greenhouse.orgId === orgId),
  );
  if (unknownId !== undefined) {
    throw new CallableError(
      'unknownGreenhouse',
      `greenhouseIds contains ${unknownId}, which is not a greenhouse of organisation ${orgId}`,
      'invalid-argument',
    );
  }
}

export async function describeAccess(
  transaction: Transaction,
  access: MemberAccess,
): Promise<AccessDescription> {
  if (canAccessAllGreenhouses(access)) return { role: access.role, greenhouseNames: null };

  const greenhouses = await transaction.getExistingDocuments('greenhouses', access.greenhouseIds);
  return { role: access.role, greenhouseNames: greenhouses.map(({ name }) => name) };
}
