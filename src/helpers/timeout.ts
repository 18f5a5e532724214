/** Settles like `promise`, or rejects after `timeoutMs`. */
export const rejectAfterTimeout = <Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No result within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
