export const RELAY_CHANNELS: readonly number[] = [1, 2, 3, 4, 5, 6, 7, 8];
export const MAX_RULES_PER_GREENHOUSE = 100;
export const MAX_SUPERSEDED_REQUEST_COUNT = 20;
/** The limit of a timed run, a cooldown and each half of a cycle. */
export const MAX_DURATION_MIN = 1440;
