import type { Task } from '@/types/task';

/** Runs `task` synchronously to completion. */
export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
