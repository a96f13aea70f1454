export class TimeoutError extends Error {}

const HEALTH_TIMEOUT_MS = 10_000;

/** Settles like `request` to the health store, or rejects with `TimeoutError` when it is slow. */
export function applyTimeout<Value>(request: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new TimeoutError(`request did not settle within ${HEALTH_TIMEOUT_MS} ms`)),
      HEALTH_TIMEOUT_MS,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
