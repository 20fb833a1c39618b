import { runWithIdleTimeout } from './idleTimeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startTransfer(cancelSignal?: AbortSignal) {
  const transfer = jest.fn(
    (_signal: AbortSignal, _resetTimeout: () => void) => new Promise(() => {}),
  );
  void runWithIdleTimeout(transfer, cancelSignal);
  const [signal, resetTimeout] = transfer.mock.calls[0] ?? [];
  return { signal, resetTimeout };
}

test('aborts after 15 seconds without progress', () => {
  const { signal } = startTransfer();

  jest.advanceTimersByTime(15_000);

  expect(signal?.aborted).toBe(true);
});

test('lets a slow transfer continue while it makes progress', () => {
  const { signal, resetTimeout } = startTransfer();

  jest.advanceTimersByTime(14_000);
  resetTimeout?.();
  jest.advanceTimersByTime(14_000);

  expect(signal?.aborted).toBe(false);
});

test('aborts when the caller cancels', () => {
  const controller = new AbortController();
  const { signal } = startTransfer(controller.signal);

  controller.abort();

  expect(signal?.aborted).toBe(true);
});
