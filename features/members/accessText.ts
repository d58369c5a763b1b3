import type { TFunction } from 'i18next';

import type { Greenhouse } from '@/domain/greenhouses/types';
import { canAccessAllGreenhouses, type MemberAccess } from '@/domain/permissions';
import { MAX_GREENHOUSES_PER_MEMBER } from '@/domain/teams/limits';

import type { AccessError } from './accessDraft';

/** Returns null for access to every greenhouse. */
export function listGreenhouseNames(
  access: MemberAccess,
  greenhouses: Greenhouse[],
): string[] | null {
  if (canAccessAllGreenhouses(access)) return null;
  return greenhouses.filter(({ id }) => access.greenhouseIds.includes(id)).map(({ name }) => name);
}

export function formatGreenhouseNames(t: TFunction, greenhouseNames: string[] | null): string {
  if (greenhouseNames === null) return t('members.access.allGreenhouses');
  if (greenhouseNames.length === 0) return t('members.access.noGreenhouse');
  return greenhouseNames.join(', ');
}

export function formatAccessError(t: TFunction, error: AccessError): string {
  return t(`members.access.${error}`, { max: MAX_GREENHOUSES_PER_MEMBER });
}
