/** Logs a rejection of `promise`, for an operation whose failure must not stop the caller. */
export function logFailure(operationName: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => console.warn(`${operationName} failed`, error));
}
