/** A rejection handler for an operation whose failure must not interrupt its caller. */
export function logFailure(operationName: string) {
  return (error: unknown): undefined => {
    console.warn(`${operationName} failed`, error);
  };
}
