const STORE_TIMEOUT_MS = 15_000;

/** Rejects if a store call that shows no prompt does not settle. Such calls cannot be cancelled. */
export function withTimeout<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The store did not answer within ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
