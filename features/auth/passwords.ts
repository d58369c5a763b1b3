const MIN_PASSWORD_LENGTH = 8;

export function validateCurrentPassword(password: string): 'passwordRequired' | null {
  return password === '' ? 'passwordRequired' : null;
}

export function validateNewPassword(password: string): 'passwordTooShort' | null {
  return [...password].length < MIN_PASSWORD_LENGTH ? 'passwordTooShort' : null;
}
