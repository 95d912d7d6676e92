/** Runs `task` with a signal that aborts when any of `signals` does. */
export async function runWithSignals<Result>(
  signals: readonly (AbortSignal | undefined)[],
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTask = (): void => controller.abort();
  if (signals.some(signal => signal?.aborted)) {
    abortTask();
  }
  signals.forEach(signal => signal?.addEventListener('abort', abortTask));
  try {
    return await task(controller.signal);
  } finally {
    signals.forEach(signal => signal?.removeEventListener('abort', abortTask));
  }
}
