const IDLE_TIMEOUT_MS = 15_000;

/**
 * Runs `transfer` with a signal that aborts with `cancelSignal`, or when `resetTimeout` has not been
 * called for 15 seconds.
 */
export async function runWithIdleTimeout<Result>(
  transfer: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timeoutId = setTimeout(abortTransfer, IDLE_TIMEOUT_MS);

  function resetTimeout(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abortTransfer, IDLE_TIMEOUT_MS);
  }

  if (cancelSignal?.aborted) abortTransfer();
  cancelSignal?.addEventListener('abort', abortTransfer);
  try {
    return await transfer(controller.signal, resetTimeout);
  } finally {
    clearTimeout(timeoutId);
    cancelSignal?.removeEventListener('abort', abortTransfer);
  }
}
