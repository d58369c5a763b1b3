/** A CSV file that the user cannot see until `deliver` is called. */
export interface CsvFile {
  append(text: string): void;
  /** Opens the share sheet on a phone, and starts a download in a browser. */
  deliver(): Promise<void>;
  /** Deletes what has been written. */
  discard(): void;
}
