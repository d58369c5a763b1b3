export const MAX_NAME_LENGTH = 60;

/** `\p{Cf}` includes the zero-width spaces that mark word boundaries in pasted Thai text. */
const BLANK_PATTERN = /^[\s\p{Cf}]*$/u;

export type NameError = 'nameRequired' | 'nameTooLong';

/**
 * Trims the name and replaces each run of white space, control characters or unpaired surrogates,
 * which Firestore cannot store, with one space.
 */
export function normaliseName(name: string): string {
  return name.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
}

/** The length is counted in code points, so Thai and emoji count the same as Latin text. */
export function validateName(name: string): NameError | null {
  const normalisedName = normaliseName(name);
  if (BLANK_PATTERN.test(normalisedName)) return 'nameRequired';
  return [...normalisedName].length > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}
