export const OWNER_ONLY = ['owner'] as const;
export const MANAGER_OR_ABOVE = [...OWNER_ONLY, 'manager'] as const;
export const OPERATOR_OR_ABOVE = [...MANAGER_OR_ABOVE, 'operator'] as const;
export const VIEWER_OR_ABOVE = [...OPERATOR_OR_ABOVE, 'viewer'] as const;

/** `restrictedMember` is a Manager of only `OTHER_GREENHOUSE_ID`. */
export const MEMBERS = [...VIEWER_OR_ABOVE, 'restrictedMember'] as const;

/** `otherOwner` owns `OTHER_ORG_ID`. `student` has a pending invite and no Membership. */
export const SIGNED_IN_CALLERS = [...MEMBERS, 'otherOwner', 'removedMember', 'student'] as const;

export const ALL_CALLERS = [...SIGNED_IN_CALLERS, 'signedOut'] as const;

/** The name of a signed-in caller is also its user ID. */
export type CallerName = (typeof ALL_CALLERS)[number];

/** Resolves to `allowed`, or to the code of the error that refused the request. */
export function getOutcome(request: Promise<unknown>) {
  return request.then(
    () => 'allowed',
    (error: Error & { code?: string }) => error.code ?? error.message,
  );
}

/** Keys the values by caller, so that a failed comparison names the caller. */
export async function mapCallers(
  callerNames: readonly CallerName[],
  getValue: (callerName: CallerName) => string | Promise<string>,
) {
  const entries = await Promise.all(
    callerNames.map(async (callerName) => [callerName, await getValue(callerName)] as const),
  );
  return Object.fromEntries(entries);
}
