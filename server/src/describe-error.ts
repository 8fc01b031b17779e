/** The messages of `error` and of its causes, for an operator's terminal. */
export function describeError(error: unknown): string {
  // A host name with several addresses fails with an AggregateError that has no message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}
