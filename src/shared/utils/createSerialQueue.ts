type RunSerially = <Value>(operation: () => Promise<Value>) => Promise<Value>;

/** The returned function starts each `operation` after the previous one has settled. */
export function createSerialQueue(): RunSerially {
  let lastResult: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastResult.then(operation, operation);
    lastResult = result;
    return result;
  };
}
