export class TimedOut extends Error {}

/** For a library's request that has no timeout of its own. */
export function withTimeout<Value>(timeoutMs: number, request: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimedOut()), timeoutMs);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
