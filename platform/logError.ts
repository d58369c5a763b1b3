/** Records the failure of a background operation that the user cannot act on. */
export function logError(operation: string, error: unknown): void {
  console.info(`${operation} failed`, error);
}
