import { startTransition, useEffect, useState } from 'react';

import { createTaskScheduler } from '@/services/tasks/taskScheduler';
import type { Task } from '@/types/task';

const scheduler = createTaskScheduler();

interface Outcome<Value> {
  createTask: () => Task<Value>;
  subject: unknown;
  value?: Value;
  error?: unknown;
}

export interface BackgroundResult<Value> {
  value: Value | undefined;
  /** False while `value` is absent or belongs to an earlier `createTask`. */
  isCurrent: boolean;
}

/**
 * Runs `createTask`, which must be memoized, outside rendering. The previous value stays until the
 * new one is ready, unless `subject` changed, as it does when a list recycles a row.
 */
export function useBackgroundResult<Value>(
  createTask: () => Task<Value>,
  subject?: unknown,
): BackgroundResult<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value>>();

  useEffect(() => {
    function* runAndPublish(): Task<void> {
      try {
        const value = yield* createTask();
        startTransition(() => setOutcome({ createTask, subject, value }));
      } catch (error) {
        setOutcome({ createTask, subject, error });
      }
    }
    return scheduler.scheduleTask(runAndPublish());
  }, [createTask, subject]);

  // Rethrown during rendering, where an error boundary can catch it.
  if (outcome?.error) throw outcome.error;
  return {
    value: outcome?.subject === subject ? outcome?.value : undefined,
    isCurrent: outcome?.createTask === createTask,
  };
}
