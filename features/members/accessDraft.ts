import type { Greenhouse } from '@/domain/greenhouses/types';
import { canAccessAllGreenhouses, type MemberAccess, type Role } from '@/domain/permissions';
import { MAX_GREENHOUSES_PER_MEMBER } from '@/domain/teams/limits';

export const ACCESS_SCOPES = ['all', 'selected'] as const;

/** A MemberAccess being edited. `scope` is explicit, so an empty selection never means all. */
export interface AccessDraft {
  role: Role;
  scope: (typeof ACCESS_SCOPES)[number];
  selectedIds: string[];
}

export type AccessError = 'greenhouseRequired' | 'tooManyGreenhouses';

type AccessParseResult =
  { status: 'valid'; access: MemberAccess } | { status: 'invalid'; error: AccessError };

export function createAccessDraft(access: MemberAccess): AccessDraft {
  return {
    role: access.role,
    scope: canAccessAllGreenhouses(access) ? 'all' : 'selected',
    selectedIds: access.greenhouseIds,
  };
}

export function parseAccessDraft(
  { role, scope, selectedIds }: AccessDraft,
  greenhouses: Greenhouse[],
): AccessParseResult {
  if (role === 'owner' || scope === 'all') {
    return { status: 'valid', access: { role, greenhouseIds: [] } };
  }
  if (selectedIds.length === 0) return { status: 'invalid', error: 'greenhouseRequired' };

  const existingIds = selectedIds.filter((id) => greenhouses.some((other) => other.id === id));
  if (existingIds.length > MAX_GREENHOUSES_PER_MEMBER) {
    return { status: 'invalid', error: 'tooManyGreenhouses' };
  }
  // The IDs of deleted greenhouses stay when the list would otherwise be empty.
  const greenhouseIds = existingIds.length > 0 ? existingIds : selectedIds;
  return { status: 'valid', access: { role, greenhouseIds } };
}
