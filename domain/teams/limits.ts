import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';

export const MAX_ORGANISATIONS_PER_USER = 50;

/** Counts an organisation's members and its unexpired pending invites together. */
export const MAX_MEMBERS_PER_ORGANISATION = 1000;

/** A restricted member's queries use Firestore's `in` operator, which accepts 30 values. */
export const MAX_GREENHOUSES_PER_MEMBER = 30;

export const MAX_EMAILS_PER_LIST = 200;

export const INVITE_LIFETIME_MS = 7 * DAY_MS;

export const SIGN_IN_CODE_LIFETIME_MS = 60 * SECOND_MS;

/** How long after a password entry the account can be deleted or a sign-in code issued. */
export const RECENT_SIGN_IN_MAX_AGE_MS = 5 * MINUTE_MS;
