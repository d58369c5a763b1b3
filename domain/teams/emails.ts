/** The longest address that SMTP can deliver to. */
const MAX_EMAIL_LENGTH = 254;

type EmailError = 'emailRequired' | 'emailInvalid';

const LOCAL_PART_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const DOMAIN_PATTERN = /^([a-z\d]+(-+[a-z\d]+)*\.)+[a-z][a-z\d-]*[a-z\d]$/;

/** Lowers ASCII letters only: `toLowerCase` would turn the Kelvin sign of another address into `k`. */
export function normaliseEmail(email: string): string {
  return email.trim().replace(/[A-Z]/g, (letter) => letter.toLowerCase());
}

export function isSameEmail(first: string, second: string): boolean {
  return normaliseEmail(first) === normaliseEmail(second);
}

export function validateEmail(email: string): EmailError | null {
  const address = normaliseEmail(email);
  if (address === '') return 'emailRequired';
  if (address.length > MAX_EMAIL_LENGTH) return 'emailInvalid';

  const [localPart = '', domain = '', ...otherParts] = address.split('@');
  const isValid =
    otherParts.length === 0 && LOCAL_PART_PATTERN.test(localPart) && DOMAIN_PATTERN.test(domain);
  return isValid ? null : 'emailInvalid';
}
