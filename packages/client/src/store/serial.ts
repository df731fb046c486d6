export type Serial = <Value>(step: () => Value | Promise<Value>) => Promise<Value>;

/** Runs steps one at a time, in the order given. A step that fails does not stop the next. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (step) => {
    const result = last.then(step);
    last = result.catch(() => undefined);
    return result;
  };
}
