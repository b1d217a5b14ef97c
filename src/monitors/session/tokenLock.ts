let lastOperation: Promise<unknown> = Promise.resolve();

/** Serializes sign-ins, so that a slow device sign-in cannot replace a newer shift token. */
export function runWithTokenLock<Value>(operation: () => Promise<Value>): Promise<Value> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}
