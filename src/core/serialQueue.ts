type SerialQueue = <Value>(operation: () => Promise<Value>) => Promise<Value>;

/** Returns a function that starts each operation once the previous one has settled. */
export function createSerialQueue(): SerialQueue {
  let previousOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = previousOperation.then(operation, operation);
    previousOperation = result;
    return result;
  };
}
