/** A removed device counts towards neither limit. */
export const MAX_DEVICES_PER_GREENHOUSE = 50;
export const MAX_DEVICES_PER_ORGANISATION = 2000;
