import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `getValue`, and returns its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 20_000,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was not met within ${timeoutMs} ms: ${String(getValue)}`);
}
