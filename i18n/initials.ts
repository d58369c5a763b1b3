/** Excludes the Thai vowels เ แ โ ใ ไ, which are written before a syllable's first consonant. */
const INITIAL_PATTERN = /(?![เ-ไ])[\p{L}\p{N}]/u;

/** Returns the initials of the first two words, or the first character if no word has one. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => INITIAL_PATTERN.exec(word)?.[0] ?? []);
  if (initials.length === 0) return [...name.trim()][0] ?? '';
  return initials.slice(0, 2).join('').toUpperCase();
}
