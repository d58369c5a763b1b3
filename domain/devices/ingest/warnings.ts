/** A controller has little memory for the reply, so both limits are small. */
const MAX_WARNING_COUNT = 20;
const MAX_QUOTED_LENGTH = 40;

export interface FieldWarning {
  field: string;
  message: string;
}

export function truncateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}...` : text;
}

/** Quotes a received JSON value in a bounded length, whatever its size or depth. */
export function formatReceivedValue(value: unknown): string {
  if (typeof value === 'string') return JSON.stringify(truncateText(value));
  if (Array.isArray(value)) return '[...]';
  return typeof value === 'object' && value !== null ? '{...}' : String(value);
}

export function createWarning(field: string, value: unknown, problem: string): FieldWarning {
  return { field, message: `${field} ${formatReceivedValue(value)} ${problem}` };
}

export function truncateWarnings(warnings: FieldWarning[]): FieldWarning[] {
  const omittedCount = warnings.length - MAX_WARNING_COUNT;
  if (omittedCount <= 0) return warnings;
  return [
    ...warnings.slice(0, MAX_WARNING_COUNT),
    { field: 'warnings', message: `warnings omits ${omittedCount} more` },
  ];
}
