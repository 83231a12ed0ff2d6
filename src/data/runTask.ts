import type { Task } from '@core/task';

import { createTimeSlicer } from './timeSlicer';

export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Runs `task` in time slices. Resolves to null when `signal` aborts first. */
export async function runTask<Value>(
  task: Task<Value>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Value | null> {
  const timeSlicer = createTimeSlicer();
  while (!signal?.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    if (step.value !== undefined) onProgress?.(step.value);
    await timeSlicer.yieldIfExpired();
  }
  return null;
}
