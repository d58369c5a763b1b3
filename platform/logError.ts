/** Records a failed background operation. It is not a warning, because it is usual offline. */
export function logError(operation: string, error: unknown): void {
  console.info(`${operation} failed`, error);
}
