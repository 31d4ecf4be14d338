import type { ProgressCallback } from './types';

const BATCH_SIZE = 2000;

/** Calls `processBatch` on consecutive slices of `items` and reports the progress after each. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  onProgress: ProgressCallback,
  processBatch: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await processBatch(items.slice(start, start + BATCH_SIZE));
    await onProgress(Math.min(1, (start + BATCH_SIZE) / items.length));
  }
}

/** Maps a subtask's progress onto the range from `start` to `end` of its parent's progress. */
export function scaleProgress(
  onProgress: ProgressCallback,
  start: number,
  end: number,
): ProgressCallback {
  return fraction => onProgress(start + fraction * (end - start));
}
