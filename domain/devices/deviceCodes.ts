/** Device IDs and pairing codes are typed by hand, so no two of these characters look alike. */
export const DEVICE_CODE_ALPHABET = '23456789ACDEFHJKMNPRTVWXY';
export const DEVICE_CODE_LENGTH = 8;

/** Ignores case, white space and hyphens in a typed device ID or pairing code. */
export function normaliseDeviceCode(text: string): string {
  return text.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
}

/** Formats a device ID or pairing code for display, as `K7M4-X9PA`. */
export function formatDeviceCode(code: string): string {
  const groupLength = DEVICE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}
