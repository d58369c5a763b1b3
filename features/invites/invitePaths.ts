/** Lists the invites of whoever opens it. */
export const PENDING_INVITES_PATH = '/invite';

export function getInvitePath(inviteId: string): string {
  return `${PENDING_INVITES_PATH}/${encodeURIComponent(inviteId)}`;
}

export function isInvitePath(path: string): boolean {
  return path === PENDING_INVITES_PATH || path.startsWith(`${PENDING_INVITES_PATH}/`);
}
