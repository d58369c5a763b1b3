import type { Auth, UserRecord } from 'firebase-admin/auth';

/** Returns null for a deleted account, where `Auth.getUser` would throw. */
export async function getAuthUser(auth: Auth, userId: string): Promise<UserRecord | null> {
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users[0] ?? null;
}
