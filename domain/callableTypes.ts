export interface Callable<Input, Output = null> {
  input: Input;
  output: Output;
}

export interface IdempotentInput {
  /** A repeated call with the same `requestId` returns the first result. */
  requestId?: string;
}
