export const MAX_NAME_LENGTH = 60;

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
  const characterCount = [...normaliseName(name)].length;
  if (characterCount === 0) return 'nameRequired';
  return characterCount > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}
