import type { Task } from '@/types/task';

const TIME_SLICE_MS = 6;
/** Two frames, so that the change which queued the work is on screen before the work starts. */
const START_DELAY_MS = 32;

export interface TaskScheduler {
  /** Queues `task` and returns a function that cancels it. */
  scheduleTask(task: Task<void>): () => void;
}

/** Runs tasks round-robin in short time slices, leaving the JS thread free for input. */
export function createTaskScheduler(): TaskScheduler {
  const queue = new Set<Task<void>>();
  let isSliceScheduled = false;

  function scheduleSlice(delayMs: number): void {
    if (isSliceScheduled || queue.size === 0) return;
    isSliceScheduled = true;
    setTimeout(runSlice, delayMs);
  }

  function runSlice(): void {
    const deadline = Date.now() + TIME_SLICE_MS;
    for (const task of queue) {
      queue.delete(task);
      if (!task.next().done) queue.add(task);
      if (Date.now() >= deadline) break;
    }
    isSliceScheduled = false;
    scheduleSlice(0);
  }

  return {
    scheduleTask(task) {
      queue.add(task);
      scheduleSlice(START_DELAY_MS);
      return () => queue.delete(task);
    },
  };
}
