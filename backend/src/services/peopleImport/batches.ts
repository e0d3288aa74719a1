import { setImmediate } from 'node:timers/promises';

interface Sliceable<Batch> {
  length: number;
  slice(start: number, end: number): Batch;
}

/** Yields to the event loop between batches, so that a large import does not delay calls and unlocks. */
export async function* iterateBatches<Batch>(
  items: Sliceable<Batch>,
  batchSize: number,
): AsyncGenerator<Batch> {
  for (let start = 0; start < items.length; start += batchSize) {
    await setImmediate();
    yield items.slice(start, start + batchSize);
  }
}
