import { normaliseEmail, validateEmail } from './emails';
import { MAX_EMAILS_PER_LIST } from './limits';

export interface EmailList {
  /** Normalised and distinct, in the order of the text. */
  emails: string[];
  /** Text that is neither a valid address nor the name beside one, as it was typed. */
  invalidEntries: string[];
}

type EmailListError = 'emailRequired' | 'emailInvalid' | 'tooManyEmails';

/** Such as the zero-width spaces that mark word boundaries in Thai text. */
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const QUOTED_DISPLAY_NAMES = /"[^"]*"\s*(?=<)/g;
const LINE_SEPARATOR = /[\r\n]/;
const ENTRY_SEPARATOR = /[,;\t，；、]/;
const WORD_SEPARATOR = /[\s<>()[\]:"“”]/;
const OUTER_PUNCTUATION = /^['‘•]|['’]?\.?$/g;

/** An address that lacks its `@`, such as `student.example.com`. */
const DOMAIN_SUFFIX = /\w\.(com|net|org|edu|gov|th)>?$/i;

/** `first last@example.com` may be one mistyped address; its second word would be someone else's. */
const SPLIT_LOCAL_PART = /^[a-z][\w.-]* +[\w.-]*@\S+$/;

function resemblesEmail(text: string): boolean {
  return text.includes('@') || DOMAIN_SUFFIX.test(text);
}

function extractEntryCandidates(entry: string): string[] {
  if (SPLIT_LOCAL_PART.test(entry)) return [entry];
  return entry
    .split(WORD_SEPARATOR)
    .map((word) => word.replace(OUTER_PUNCTUATION, ''))
    .filter(resemblesEmail);
}

/** Omits the other cells of a table row, and the surname in `Surname, Name <address>`. */
function extractLineCandidates(line: string): string[] {
  const entries = line
    .replace(QUOTED_DISPLAY_NAMES, '')
    .split(ENTRY_SEPARATOR)
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '');
  const isTableRow = entries.filter(resemblesEmail).length === 1;

  return entries.flatMap((entry, index) => {
    if (resemblesEmail(entry)) return extractEntryCandidates(entry);
    const isSurname = entries[index + 1]?.includes('<') === true;
    return isTableRow || isSurname ? [] : [entry];
  });
}

/** Parses addresses pasted from a mail header, a spreadsheet or a chat message. */
export function parseEmailList(text: string): EmailList {
  const emails = new Set<string>();
  const invalidEntries = new Set<string>();
  const lines = text.replace(INVISIBLE_CHARACTERS, '').split(LINE_SEPARATOR);
  for (const candidate of lines.flatMap(extractLineCandidates)) {
    if (validateEmail(candidate) === null) emails.add(normaliseEmail(candidate));
    else invalidEntries.add(candidate);
  }
  return { emails: [...emails], invalidEntries: [...invalidEntries] };
}

/** Invalid entries beside valid addresses are no error: each gets its own result. */
export function validateEmailList({ emails, invalidEntries }: EmailList): EmailListError | null {
  if (emails.length > MAX_EMAILS_PER_LIST) return 'tooManyEmails';
  if (emails.length > 0) return null;
  return invalidEntries.length === 0 ? 'emailRequired' : 'emailInvalid';
}
